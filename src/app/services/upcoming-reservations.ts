import { inject, Injectable } from '@angular/core';
import { pagedQuery } from './query';
import { Session } from './session';

/** The device's only copy of pickup codes and addresses, which keeps them readable offline. */
@Injectable({ providedIn: 'root' })
export class UpcomingReservations {
  readonly #session = inject(Session);

  readonly list = pagedQuery('GET /reservations', {
    input: () => (this.#session.token() ? { query: { when: 'upcoming' as const } } : undefined),
    refreshOn: ['reservations'],
    save: 'everything',
  });
}
