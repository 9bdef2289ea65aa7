import formBody from '@fastify/formbody';
import { emailSchema } from '@hiking/api/auth';
import { ApiError, type ErrorCode } from '@hiking/api/errors';
import { PAGE_PATHS } from '@hiking/api/pages';
import type { Language } from '@hiking/domain/locale';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { getClientAddress } from '../../http/rate-limit';
import type { AccountDeletionService } from '../account-deletion/service';
import type { EmailSignInService } from '../auth/email-sign-in-service';
import { html, renderParagraphs, sendPage, type Markup } from './html';
import { getPageLanguage, TEXTS_BY_LANGUAGE } from './page-language';

/** The first step submits only `email`, and the second step also `code`. */
const formSchema = v.fallback(
  v.object({ email: v.string(), code: v.optional(v.pipe(v.string(), v.trim())) }),
  { email: '' },
);

type DeletionForm = v.InferOutput<typeof formSchema>;
type Texts = typeof TEXTS_BY_LANGUAGE.en.deletion;

interface DeletionPageServices {
  accountDeletion: AccountDeletionService;
  emailSignIn: EmailSignInService;
}

function renderEmailStep(texts: Texts, email: string): Markup {
  return html`
    ${renderParagraphs(texts.consequences)}
    <form method="post">
      <label
        >${texts.emailLabel}<input
          name="email"
          type="email"
          autocomplete="email"
          value="${email}"
          required
      /></label>
      <button>${texts.sendCode}</button>
    </form>
  `;
}

function renderCodeStep(texts: Texts, email: string): Markup {
  return html`
    <p><strong>${email}</strong></p>
    <p>${texts.codeSent}</p>
    <form method="post">
      <input name="email" type="hidden" value="${email}" />
      <label
        >${texts.codeLabel}<input
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
      /></label>
      <button class="danger">${texts.confirm}</button>
    </form>
  `;
}

function renderFailure(texts: Texts, { code }: ApiError, email: string): Markup {
  const messages: Partial<Record<ErrorCode, string>> = texts.errors;
  const renderStep = code === 'signInCodeInvalid' ? renderCodeStep : renderEmailStep;
  return html`
    <p role="alert">${messages[code] ?? texts.errors.unavailable}</p>
    ${renderStep(texts, email)}
  `;
}

async function submitForm(
  { accountDeletion, emailSignIn }: DeletionPageServices,
  form: DeletionForm,
  lang: Language,
  clientAddress: string,
): Promise<Markup> {
  const texts = TEXTS_BY_LANGUAGE[lang].deletion;
  const result = v.safeParse(emailSchema, form.email);
  if (!result.success) throw new ApiError('invalidRequest', 'body.email is not an e-mail address');
  const email = result.output;

  if (form.code === undefined) {
    await emailSignIn.requestCode('deletion', { email, lang }, clientAddress);
    return renderCodeStep(texts, email);
  }
  await emailSignIn.consumeCode('deletion', { email, code: form.code }, clientAddress);
  const isDeleted = await accountDeletion.requestDeletionByEmail(email);
  return html`<p role="status">${isDeleted ? texts.deleted : texts.noAccount}</p>`;
}

/** Deletes an account without the app, after a code has verified its e-mail address. */
export function registerDeletionPage(app: FastifyInstance, services: DeletionPageServices): void {
  const options = { config: { isPublic: true } };

  // The scope keeps form bodies out of the JSON API.
  app.register(async (scope) => {
    await scope.register(formBody);

    scope.get(PAGE_PATHS.accountDeletion, options, async (request, reply) => {
      const language = getPageLanguage(request);
      const texts = TEXTS_BY_LANGUAGE[language].deletion;
      return sendPage(reply, language, texts.title, renderEmailStep(texts, ''));
    });

    scope.post(PAGE_PATHS.accountDeletion, options, async (request, reply) => {
      const language = getPageLanguage(request);
      const texts = TEXTS_BY_LANGUAGE[language].deletion;
      const form = v.parse(formSchema, request.body);
      try {
        const content = await submitForm(services, form, language, getClientAddress(request));
        return sendPage(reply, language, texts.title, content);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const content = renderFailure(texts, error, form.email);
        return sendPage(reply.code(error.httpStatus), language, texts.title, content);
      }
    });
  });
}
