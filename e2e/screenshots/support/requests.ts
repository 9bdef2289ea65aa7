/** Leaves the matching requests unanswered, without making `captureScreen` wait for them. */
export function stallRequests({ page, pendingRequests }, urlPattern) {
  return page.route(urlPattern, (route) => pendingRequests.delete(route.request()));
}

export function failRequests({ page }, urlPattern) {
  const json = { error: { code: 'internal', message: 'Injected failure' } };
  return page.route(urlPattern, (route) => route.fulfill({ status: 500, json }));
}
