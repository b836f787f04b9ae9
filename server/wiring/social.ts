import type { Basics, Ports } from '../common/context.ts';

export function socialPorts(_basics: Basics): Pick<Ports, 'chat' | 'push'> {
  return { chat: {}, push: {} };
}
