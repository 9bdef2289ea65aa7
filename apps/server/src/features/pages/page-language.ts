import { languageSchema } from '@hiking/api/common';
import type { Language } from '@hiking/domain/locale';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';
import { en } from './locales/en';
import { ja } from './locales/ja';
import { ko } from './locales/ko';

export const TEXTS_BY_LANGUAGE = { en, ja, ko };

const languageQuerySchema = v.object({ lang: languageSchema });

/** Returns `query.lang`, else the browser's first supported language, else English. */
export function getPageLanguage({ query, headers }: FastifyRequest): Language {
  if (v.is(languageQuerySchema, query)) return query.lang;
  const languageTags = headers['accept-language']?.split(',') ?? [];
  const languageCodes = languageTags.map((tag) => tag.trim().split(/[-;]/)[0]);
  return languageCodes.find((code) => v.is(languageSchema, code)) ?? 'en';
}
