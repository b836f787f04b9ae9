import type { Basics, Ports } from '../common/context.ts';
import { createLocalSignInCodes } from '../providers/local/sign-in-codes.ts';

export function platformPorts(
  basics: Basics,
): Pick<Ports, 'signInCodes' | 'oauth' | 'geocoder' | 'photoStore'> {
  return {
    signInCodes: createLocalSignInCodes(basics),
    oauth: {},
    geocoder: {
      reverse: (point) =>
        Promise.resolve({ ...point, description: '', areaLabel: 'Nearby', precision: 'area' }),
    },
    photoStore: {},
  };
}
