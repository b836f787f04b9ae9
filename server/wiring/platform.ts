import { join } from 'node:path';
import { uses } from '../common/config.ts';
import type { Basics, Ports } from '../common/context.ts';
import type { Geocoder } from '../interfaces/geocoder.ts';
import type { OAuth } from '../interfaces/oauth.ts';
import { createGoogleGeocoder } from '../providers/google/geocoder.ts';
import { createTownGeocoder } from '../providers/local/geocoder/town-geocoder.ts';
import { createPhotoFolder } from '../providers/local/photo-folder.ts';
import { createLocalSignInCodes } from '../providers/local/sign-in-codes.ts';
import { createAppleSignIn } from '../providers/oauth/apple.ts';
import { createGoogleSignIn } from '../providers/oauth/google.ts';
import { createPhotoBucket } from '../providers/s3/photo-bucket.ts';
import { createTwilioSignInCodes } from '../providers/twilio/sign-in-codes.ts';

export function platformPorts(
  basics: Basics,
): Pick<Ports, 'signInCodes' | 'oauth' | 'geocoder' | 'photoStore'> {
  const { config } = basics;
  return {
    signInCodes: uses(config, 'twilio')
      ? createTwilioSignInCodes(config)
      : createLocalSignInCodes(basics),
    oauth: chooseOAuth(basics),
    geocoder: chooseGeocoder(basics),
    photoStore: uses(config, 's3')
      ? createPhotoBucket(config)
      : createPhotoFolder(join(config.DATA_DIR, 'photos')),
  };
}

function chooseOAuth({ config }: Basics): OAuth {
  const google = uses(config, 'googleSignIn') ? createGoogleSignIn(config) : undefined;
  const apple = uses(config, 'apple') ? createAppleSignIn(config) : undefined;
  return {
    google,
    apple,
    async probe() {
      await google?.probe();
      await apple?.probe();
    },
  };
}

function chooseGeocoder({ config, log }: Basics): Geocoder {
  const towns = createTownGeocoder();
  if (!uses(config, 'googleGeocoding')) return towns;
  const google = createGoogleGeocoder(config);
  return {
    ...google,
    // Saving an area needs only a label, and the town's name will do while Google is down.
    reverse: (point) =>
      google.reverse(point).catch((err: unknown) => {
        log.error({ err }, 'The geocoder failed');
        return towns.reverse(point);
      }),
  };
}
