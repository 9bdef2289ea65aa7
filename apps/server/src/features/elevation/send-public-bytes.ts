import type { FastifyReply } from 'fastify';

/** Sends content that any cache may keep for an hour, or status 204 when `bytes` is null. */
export function sendPublicBytes(
  reply: FastifyReply,
  contentType: string,
  bytes: Uint8Array | null,
): FastifyReply {
  if (bytes === null) return reply.code(204).send();
  return reply.type(contentType).header('cache-control', 'public, max-age=3600').send(bytes);
}
