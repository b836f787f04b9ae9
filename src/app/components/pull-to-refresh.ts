import { Component, input } from '@angular/core';
import type { Query } from '../interfaces/query';
import { Refresher } from './refresher';

/** Goes first inside an `ion-content`. */
@Component({
  selector: 'app-pull-to-refresh',
  imports: [Refresher],
  host: { slot: 'fixed', style: 'display: contents' },
  template: `
    @defer (on timer(500ms)) {
      <app-refresher [queries]="queries()" />
    } @placeholder {
      <!-- The list comes first. -->
    } @error {
      <!-- Its code could not be fetched; the list still refreshes when the server is back. -->
    }
  `,
})
export class PullToRefresh {
  readonly queries = input.required<Pick<Query<unknown>, 'refresh'>[]>();
}
