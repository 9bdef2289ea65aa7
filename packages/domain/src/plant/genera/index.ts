import { BUTTERCUP_AND_POPPY_RELATIVES } from './buttercup-and-poppy-relatives';
import { CLIMBERS_AND_FERNS } from './climbers-and-ferns';
import { DAISY_AND_BELLFLOWER_RELATIVES } from './daisy-and-bellflower-relatives';
import { MINT_AND_GENTIAN_RELATIVES } from './mint-and-gentian-relatives';
import { MONOCOTS } from './monocots';
import { OTHER_HERBS } from './other-herbs';
import { SHRUBS } from './shrubs';
import { TREES } from './trees';

/** Model-labelled. Includes Korean and Japanese genera that only another model could name. */
export const NOTES_BY_GENUS = new Map(
  Object.entries({
    ...BUTTERCUP_AND_POPPY_RELATIVES,
    ...CLIMBERS_AND_FERNS,
    ...DAISY_AND_BELLFLOWER_RELATIVES,
    ...MINT_AND_GENTIAN_RELATIVES,
    ...MONOCOTS,
    ...OTHER_HERBS,
    ...SHRUBS,
    ...TREES,
  }),
);
