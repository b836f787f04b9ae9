import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readConfig } from '../../common/config.ts';
import { contentPolicy } from '../../common/content-policy.ts';
import { settingsSchema } from '../../common/settings.ts';

const AIRWALLEX = {
  AIRWALLEX_ENV: 'demo',
  AIRWALLEX_CLIENT_ID: 'id',
  AIRWALLEX_API_KEY: 'key',
  AIRWALLEX_WEBHOOK_SECRET: 'secret',
};

describe('settings', () => {
  test('with none, the server is a demo on loopback, with samples', () => {
    expect(readConfig({})).toMatchObject({ MODE: 'demo', HOST: '127.0.0.1', SAMPLE_DATA: true });
  });

  test('are read as people type them', () => {
    const typed = {
      MODE: ' Demo ',
      PORT: ' 8080',
      SAMPLE_DATA: 'OFF',
      DATABASE_URL: '',
      POSTING_COUNTRIES: 'gb, ie',
    };
    const config = readConfig(typed);
    expect(config).toMatchObject({
      PORT: 8080,
      SAMPLE_DATA: false,
      POSTING_COUNTRIES: ['GB', 'IE'],
    });
    expect(config.DATABASE_URL).toBeUndefined();
  });

  test('live mode names each one that is missing', () => {
    expect(() => readConfig({ MODE: 'live', TWILIO_AUTH_TOKEN: 'x' })).toThrow(
      /DATABASE_URL.*TWILIO_ACCOUNT_SID.*TWILIO_VERIFY_SERVICE_SID.*AIRWALLEX_ENV.*AIRWALLEX_CLIENT_ID.*AIRWALLEX_API_KEY.*AIRWALLEX_WEBHOOK_SECRET.*POSTING_COUNTRIES/s,
    );
  });

  test.each([
    [{ PORT: 'eighty' }, 'PORT must be a whole number'],
    [{ S3_ACCESS_KEY_ID: 'half' }, 'S3_BUCKET_URL is missing'],
    [{ HOST: '0.0.0.0' }, 'HOST must be a loopback address in demo mode'],
    [{ ...AIRWALLEX, AIRWALLEX_ENV: 'prod' }, 'AIRWALLEX_ENV cannot be prod in demo mode'],
    [{ MODE: 'live', SAMPLE_DATA: 'on' }, 'SAMPLE_DATA cannot be on in live mode'],
    [{ OPERATOR_SECRET: 'short' }, 'OPERATOR_SECRET must have at least 24 characters'],
    [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list addresses'],
  ])('%o is refused', (settings, message) => {
    expect(() => readConfig(settings)).toThrow(message);
  });

  test.each(['.env.example', 'docs/settings.md'])('%s names every one', (file) => {
    const text = readFileSync(file, 'utf8');
    expect(Object.keys(settingsSchema.shape).filter((name) => !text.includes(name))).toEqual([]);
  });
});

describe('the content security policy', () => {
  test('admits no vendor that is not selected', () => {
    const policy = contentPolicy(
      readConfig({ MAP_TILE_URL: 'https://{s}.tiles.example/{z}/{x}/{y}.png' }),
    );
    expect(policy.scriptSrc).toEqual(["'self'"]);
    const hosts = Object.values(policy)
      .flat()
      .filter((source) => source.includes('//'));
    expect(new Set(hosts)).toEqual(new Set(['https://*.tiles.example']));
  });

  test('admits a selected vendor', () => {
    const { scriptSrc, frameSrc, connectSrc } = contentPolicy(readConfig(AIRWALLEX));
    for (const sources of [scriptSrc, frameSrc, connectSrc]) {
      expect(sources).toContain('https://*.airwallex.com');
    }
  });
});
