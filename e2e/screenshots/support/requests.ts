/** Leaves the matching requests unanswered, without making `captureScreen` wait for them. */
export function stallRequests({ page, pendingRequests }, urlPattern) {
  return page.route(urlPattern, (route) => pendingRequests.delete(route.request()));
}

export function failRequests(phone, urlPattern) {
  return refuseRequests(phone, urlPattern, 500, 'internal');
}

export function refuseRequests({ page }, urlPattern, status, code) {
  const json = { error: { code, message: 'Injected failure' } };
  return page.route(urlPattern, (route) => route.fulfill({ status, json }));
}
