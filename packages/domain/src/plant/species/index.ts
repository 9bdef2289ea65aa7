import { BROADLEAF_TREES } from './broadleaf-trees';
import { CLIMBERS } from './climbers';
import { CONIFERS_AND_FERNS } from './conifers-and-ferns';
import { OTHER_FLOWERS } from './other-flowers';
import { PURPLE_FLOWERS } from './purple-flowers';
import { SHRUBS } from './shrubs';
import { WHITE_FLOWERS } from './white-flowers';
import { YELLOW_FLOWERS } from './yellow-flowers';

/** Model-labelled. A vernacular name is omitted where no standard one is certain. */
export const NOTES_BY_SPECIES = new Map(
  Object.entries({
    ...BROADLEAF_TREES,
    ...CLIMBERS,
    ...CONIFERS_AND_FERNS,
    ...OTHER_FLOWERS,
    ...PURPLE_FLOWERS,
    ...SHRUBS,
    ...WHITE_FLOWERS,
    ...YELLOW_FLOWERS,
  }),
);
