import { LANGUAGES } from '@hiking/domain/locale';
import { containsProhibitedText } from '@hiking/domain/moderation';
import * as v from 'valibot';

const MAX_TIME_MS = Date.UTC(9999, 11, 31);

export const uuidSchema = v.pipe(v.string(), v.uuid());
/** For an id that the server compares with one from PostgreSQL, which returns lower case. */
export const idSchema = v.pipe(uuidSchema, v.toLowerCase());
export const latSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));
export const lonSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));
export const polylineSchema = v.array(v.tuple([latSchema, lonSchema, v.nullable(v.number())]));
export const languageSchema = v.picklist(LANGUAGES);

export const localizedNamesSchema = v.partial(
  v.object({ ko: v.string(), en: v.string(), ja: v.string() }),
);

/** Every datetime is transmitted as Unix milliseconds. */
export const timeMsSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_TIME_MS));

/** A number in a path segment or query string. */
export const urlNumberSchema = v.pipe(v.string(), v.nonEmpty(), v.toNumber(), v.finite());

/** Trimmed user text. PostgreSQL cannot store U+0000 in a text column. */
export function createTextSchema(minLength: number, maxLength: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.minLength(minLength),
    v.maxLength(maxLength),
    v.excludes('\u0000'),
  );
}

/** A name that other users see, and that therefore passes the content filter. */
export function createNameSchema(maxLength: number) {
  return v.pipe(
    createTextSchema(1, maxLength),
    v.check((name) => !containsProhibitedText(name), 'Expected no prohibited term'),
  );
}
