import { PAGE_PATHS, type LegalPageName } from '@hiking/api/pages';
import type { Language } from '@hiking/domain/locale';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../../config';
import { html, renderParagraphs, sendPage } from './html';
import { getPageLanguage, TEXTS_BY_LANGUAGE } from './page-language';

function renderLegalPage(pageName: LegalPageName, language: Language, config: Config) {
  const texts = TEXTS_BY_LANGUAGE[language];
  const sections = [
    ...texts[pageName].sections,
    { heading: texts.contact, paragraphs: [config.operatorContact ?? config.mailFrom] },
  ];
  return html`
    ${sections.map(
      ({ heading, paragraphs }) =>
        html`<h2>${heading}</h2>
          ${renderParagraphs(paragraphs)}`,
    )}
    <p><a href="${PAGE_PATHS.accountDeletion}?lang=${language}">${texts.deletion.title}</a></p>
  `;
}

/** Serves the default terms and privacy policy, or redirects to TERMS_URL and PRIVACY_URL. */
export function registerLegalPages(app: FastifyInstance, config: Config): void {
  const externalUrls = { terms: config.termsUrl, privacy: config.privacyUrl };

  for (const pageName of ['terms', 'privacy'] as const) {
    app.get(PAGE_PATHS[pageName], { config: { isPublic: true } }, async (request, reply) => {
      const externalUrl = externalUrls[pageName];
      if (externalUrl !== undefined) return reply.redirect(externalUrl);
      const language = getPageLanguage(request);
      const { title } = TEXTS_BY_LANGUAGE[language][pageName];
      return sendPage(reply, language, title, renderLegalPage(pageName, language, config));
    });
  }
}
