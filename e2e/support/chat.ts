import { randomUUID } from 'node:crypto';
import { createUploadEndpoint } from '@hiking/api/media';
import { sendMessageEndpoint } from '@hiking/api/messages';
import { acceptContentTermsEndpoint } from '@hiking/api/moderation';
import { storePhotoEndpoint } from '@hiking/api/photos';

export async function acceptContentTerms({ api }) {
  await api.request(acceptContentTermsEndpoint, {});
}

export function postMessage({ api }, threadId, text, photoId = null) {
  const params = { threadId, messageId: randomUUID() };
  return api.request(sendMessageEndpoint, { params, body: { text, photoId } });
}

/** Returns the id of the photo. */
export async function uploadPhoto({ api }, jpeg) {
  const photoId = randomUUID();
  const { uploadPath } = await api.request(createUploadEndpoint, {
    params: { mediaId: photoId },
    body: { contentType: 'image/jpeg', byteCount: jpeg.length },
  });
  const headers = { 'content-type': 'image/jpeg' };
  await fetch(process.env.E2E_BASE_URL + uploadPath, { method: 'PUT', headers, body: jpeg });
  await api.request(storePhotoEndpoint, { params: { photoId } });
  return photoId;
}

export function getComposer(phone) {
  return phone.page.getByRole('textbox', { name: phone.t('messages:composer.label') });
}

export async function sendFromComposer(phone, text) {
  await getComposer(phone).fill(text);
  await phone.tapButton(phone.t('messages:composer.send'));
}
