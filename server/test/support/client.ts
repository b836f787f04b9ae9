import type { EndpointName, Input, Output } from '#domain/api/contract';
import { prepareRequest } from '#domain/api/request';

/** Calls the API over HTTP, as one person or as nobody. */
export class Client {
  baseUrl: string;
  token: string | undefined;

  constructor(baseUrl: string, token?: string) {
    this.baseUrl = baseUrl;
    this.token = token;
  }

  /** The reply, whatever its status. */
  async request(name: EndpointName, input: object = {}) {
    const { path, ...init } = prepareRequest(name, input, this.token);
    const response = await fetch(this.baseUrl + path, init);
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (isJson ? response.json() : response.text()) };
  }

  /** The reply's body; anything but success fails the test. */
  async call<Name extends EndpointName>(name: Name, input?: Input<Name>): Promise<Output<Name>> {
    const { status, body } = await this.request(name, input);
    if (status >= 300) throw new Error(`${name} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** The error as `{status, code, message, fields}`; success fails the test. */
  async refusal(name: EndpointName, input?: object) {
    const { status, body } = await this.request(name, input);
    if (status < 400) throw new Error(`${name} gave ${status}, not an error`);
    return { status, ...body };
  }

  async upload(bytes: Uint8Array, query = '') {
    const response = await fetch(`${this.baseUrl}/api/photos${query}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${this.token}` },
      body: bytes,
    });
    return { status: response.status, body: await response.json() };
  }
}
