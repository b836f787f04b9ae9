import type * as z from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Endpoint {
  summary: string;
  /** Who may call it. Left out, it needs a session. */
  access?: 'public' | 'operator';
  demoOnly?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  /** JSON by its schema, or unparsed: an upload's or a signed webhook's bytes. */
  body?: z.ZodType | { maxBytes: number };
  /** JSON by its schema, or another media type. Left out, the reply is 204. */
  output?: z.ZodType | { mediaType: string };
}

export type Endpoints = Record<`${Method} /${string}`, Endpoint>;
