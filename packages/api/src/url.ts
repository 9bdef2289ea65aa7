export type UrlValues = Record<string, string | number | boolean | undefined>;

/** Substitutes `params` into the `:name` segments of `path` and appends `query`. */
export function buildPath(path: string, params: UrlValues = {}, query: UrlValues = {}): string {
  const resolvedPath = path.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`params.${name} is required by path ${path}`);
    return encodeURIComponent(value);
  });
  const queryPairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return queryPairs.length === 0 ? resolvedPath : `${resolvedPath}?${queryPairs.join('&')}`;
}
