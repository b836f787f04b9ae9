import type * as Sdk from '@airwallex/components-sdk';

export type AirwallexSdk = Pick<typeof Sdk, 'createElement'>;

/** Merely importing the package calls Airwallex's hosts, so it is fetched only here, on first use. */
export async function loadAirwallex(
  options: Sdk.SDKOptions & { env: 'demo' | 'prod' },
): Promise<AirwallexSdk> {
  const sdk = await import('@airwallex/components-sdk');
  await sdk.init(options);
  return { createElement: sdk.createElement };
}
