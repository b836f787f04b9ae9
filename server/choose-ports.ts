import type { Basics, Ports } from './common/context.ts';
import { moneyPorts } from './wiring/money.ts';
import { platformPorts } from './wiring/platform.ts';
import { socialPorts } from './wiring/social.ts';

export function choosePorts(basics: Basics): Ports {
  return { ...platformPorts(basics), ...moneyPorts(basics), ...socialPorts(basics) };
}
