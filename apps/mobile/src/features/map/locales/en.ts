export const en = {
  attribution: '© OpenStreetMap contributors',
  cluster_one: '{{count}} mountain',
  cluster_other: '{{count}} mountains',
  routeStart: 'Start of the route',
  routeEnd: 'End of the route',
  ownPosition: 'Your position',
  chartPosition: 'Point selected on the elevation chart',
} as const;
