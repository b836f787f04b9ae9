import type * as z from 'zod';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Endpoint {
  summary: string;
  /** Who may call it. Left out, it needs a session. */
  access?: 'public' | 'operator';
  demoOnly?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  /** JSON by its schema, or bytes. The route itself reads and limits a `streamed` body. */
  body?: z.ZodType | { maxBytes: number; streamed?: true };
  /** JSON by its schema, or another media type. Left out, the reply is 204. */
  output?: z.ZodType | { mediaType: string };
}

export type Endpoints = Record<`${Method} /${string}`, Endpoint>;
