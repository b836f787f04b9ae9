export interface PhoneSettings {
  /** The server's origin. */
  apiUrl: string;
  /** What the native projects read, under the names that they use. */
  native: { LINK_HOST: string; GOOGLE_URL_SCHEME?: string };
}

const DEMO_SERVER = 'http://localhost:3000';

/** Reads the phone build's settings from the environment, and throws a sentence if one is wrong. */
export function readPhoneSettings(env: Partial<Record<string, string>>): PhoneSettings {
  const setting = (name: string): string | undefined => env[name]?.trim() || undefined;
  const api = originOf('API_URL', setting('API_URL') ?? DEMO_SERVER);
  const links = originOf('PUBLIC_URL', setting('PUBLIC_URL') ?? api.origin);
  // Google sends iOS back to a scheme that is the client id with its parts reversed.
  const googleScheme = setting('GOOGLE_IOS_CLIENT_ID')?.split('.').reverse().join('.');
  return {
    apiUrl: api.origin,
    native: { LINK_HOST: links.hostname, ...(googleScheme && { GOOGLE_URL_SCHEME: googleScheme }) },
  };
}

function originOf(name: string, address: string): URL {
  const url = URL.parse(address);
  const isSafe =
    url?.protocol === 'https:' || (url?.protocol === 'http:' && url.hostname === 'localhost');
  if (!url || !isSafe || !/^\/(api\/?)?$/.test(url.pathname))
    throw new Error(
      `${name} must be an origin such as https://dinners.example.com, or ${DEMO_SERVER}.`,
    );
  return url;
}
