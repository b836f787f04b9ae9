import { join } from 'node:path';
import { uses } from '../common/config.ts';
import type { Basics, Ports } from '../common/context.ts';
import type { Geocoder } from '../interfaces/geocoder.ts';
import { createGoogleGeocoder } from '../providers/google/geocoder.ts';
import { createTownGeocoder } from '../providers/local/geocoder/town-geocoder.ts';
import { createPhotoFolder } from '../providers/local/photo-folder.ts';
import { createLocalSignInCodes } from '../providers/local/sign-in-codes.ts';
import { createPhotoBucket } from '../providers/s3/photo-bucket.ts';

export function platformPorts(
  basics: Basics,
): Pick<Ports, 'signInCodes' | 'oauth' | 'geocoder' | 'photoStore'> {
  const { config } = basics;
  return {
    signInCodes: createLocalSignInCodes(basics),
    oauth: {},
    geocoder: chooseGeocoder(basics),
    photoStore: uses(config, 's3')
      ? createPhotoBucket(config)
      : createPhotoFolder(join(config.DATA_DIR, 'photos')),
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
