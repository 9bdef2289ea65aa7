/** MET Norway and Wikidata require a User-Agent through which the operator can be contacted. */
export function buildUserAgent(publicUrl: string | undefined): string {
  return publicUrl === undefined ? 'HikingMapGPS/1' : `HikingMapGPS/1 (${publicUrl})`;
}
