import { InjectionToken, type Signal } from '@angular/core';
import type { User } from '#domain/api/me';
import type { Badges } from '#domain/api/notices';

/** The signed-in user, as the header of each tab shows them. */
export interface Viewer {
  readonly user: Signal<User | undefined>;
  readonly badges: Signal<Badges | undefined>;
}

export const VIEWER = new InjectionToken<Viewer>('Viewer');
