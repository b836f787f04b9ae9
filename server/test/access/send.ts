import { prepareRequest } from '#domain/api/request';

/** Any request of the contract, uploads and the event stream too, with its reply as text. */
export async function send(
  { baseUrl, token },
  name: string,
  input = {},
  tamper = (request) => request,
) {
  const prepared = prepareRequest(name, input, token);
  if (input.bytes) prepared.body = input.bytes;
  const { path, ...init } = tamper(prepared);
  const response = await fetch(baseUrl + path, { ...init, redirect: 'manual' });
  const isEndless = response.headers.get('content-type')?.includes('event-stream');
  const text = isEndless ? await response.body.cancel() : await response.text();
  return { status: response.status, text: text ?? '' };
}
