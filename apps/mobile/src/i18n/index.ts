export { createFormatter, FormatterContext, useFormatter, type Formatter } from './formatter';
export type { Translation } from './translation';
