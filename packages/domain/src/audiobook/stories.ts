export const STORY_CATEGORIES = ['forest', 'plant', 'life', 'legend', 'rest'] as const;
export type StoryCategory = (typeof STORY_CATEGORIES)[number];

export const CATEGORY_BY_STORY_ID = {
  'jay-and-oak': 'forest',
  'forest-rain': 'forest',
  'fawn-lily': 'plant',
  moss: 'plant',
  'fallen-tree': 'life',
  'porters-pace': 'life',
  'ulsan-rock': 'legend',
  'fuji-contest': 'legend',
  'trailside-rest': 'rest',
  'mountain-dusk': 'rest',
} as const satisfies Record<string, StoryCategory>;

export type StoryId = keyof typeof CATEGORY_BY_STORY_ID;

export const STORY_IDS = Object.keys(CATEGORY_BY_STORY_ID) as StoryId[];
