import type * as v from 'valibot';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** One HTTP operation. The server validates against it and the client is typed by it. */
export interface Endpoint {
  method: HttpMethod;
  /** A fastify path, such as `/api/mountains/:mountainId`. */
  path: string;
  summary: string;
  /** True when the endpoint needs no session. */
  isPublic?: true;
  params?: v.GenericSchema;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** Without this or `fileResponse`, the endpoint responds with 204. */
  response?: v.GenericSchema;
  /** Documents a request body that is not JSON. */
  fileBody?: { contentTypes: readonly string[] };
  /** Documents a response that is not JSON. With `isOptional`, the status can also be 204. */
  fileResponse?: { contentTypes: readonly string[]; isOptional?: true };
}

type InputKey = 'params' | 'query' | 'body';
type OutputOf<Schema> = Schema extends v.GenericSchema ? v.InferOutput<Schema> : never;

/** The `params`, `query` and `body` values that `Definition` declares. */
export type EndpointInput<Definition extends Endpoint> = {
  [Key in InputKey & keyof Definition]: OutputOf<Definition[Key]>;
};

export type EndpointResponse<Definition extends Endpoint> = Definition extends {
  response: infer Schema;
}
  ? OutputOf<Schema>
  : void;

export function defineEndpoint<const Definition extends Endpoint>(
  definition: Definition,
): Definition {
  return definition;
}
