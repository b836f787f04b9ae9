import type { Push } from '../../interfaces/push.ts';

/** Without a push service, in-app notices and badges do the job. */
export const noPush: Push = {
  isEnabled: false,
  send: () => Promise.resolve('refused'),
  probe: () => Promise.resolve(),
};
