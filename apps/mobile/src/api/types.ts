import type { paths } from './schema.generated';

type JsonBody<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : never;

/** The JSON body of an endpoint's successful response. */
export type ResponseBody<
  Path extends keyof paths,
  Method extends keyof paths[Path],
> = paths[Path][Method] extends { responses: infer Responses }
  ? JsonBody<Responses[keyof Responses & (200 | 201)]>
  : never;
