import type { Language, UnitSystem } from '@hiking/domain/locale';
import { createContext, useContext } from 'react';
import { createDateFormatter } from './date-formatter';
import { createDurationFormatter } from './duration-formatter';
import { createQuantityFormatter } from './quantity-formatter';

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

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (formatter === null) throw new Error('useFormatter requires a FormatterContext provider');
  return formatter;
}
