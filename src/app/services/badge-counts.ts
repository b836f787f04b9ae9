import { inject, Injectable } from '@angular/core';
import type { Viewer } from '../interfaces/viewer';
import { query } from './query';
import { Session } from './session';

@Injectable({ providedIn: 'root' })
export class BadgeCounts implements Viewer {
  readonly #session = inject(Session);

  readonly user = this.#session.user;
  readonly badges = query('GET /badges', {
    input: () => (this.#session.token() ? {} : undefined),
    refreshOn: ['notices', 'conversations', 'reservations'],
  }).value;
}
