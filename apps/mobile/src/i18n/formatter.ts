import { createFormatter, type Formatter } from '@hiking/domain/format';
import { createContext, useContext } from 'react';

export { createFormatter, type Formatter };

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (formatter === null) throw new Error('useFormatter requires a FormatterContext provider');
  return formatter;
}
