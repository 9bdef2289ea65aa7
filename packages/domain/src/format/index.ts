import type { Language, UnitSystem } from '../locale';
import { createDateFormatter } from './date-formatter';
import { createDurationFormatter } from './duration-formatter';
import { createQuantityFormatter } from './quantity-formatter';

export * from './unit-breaks';
export * from './units';

/** The text of a figure that is not known. */
export const UNKNOWN_VALUE = '–';

/** Converts SI values and Unix milliseconds to text in one language and unit system. */
export function createFormatter({ language, units }: { language: Language; units: UnitSystem }) {
  return {
    language,
    units,
    ...createQuantityFormatter(language, units),
    ...createDurationFormatter(language),
    ...createDateFormatter(language, units),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
