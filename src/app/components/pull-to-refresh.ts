import { Component, input } from '@angular/core';
import { IonRefresher } from '@ionic/angular/ion-refresher';
import { IonRefresherContent } from '@ionic/angular/ion-refresher-content';
import type { Query } from '../interfaces/query';

/** Goes first inside an `ion-content`. */
@Component({
  selector: 'app-pull-to-refresh',
  imports: [IonRefresher, IonRefresherContent],
  host: { slot: 'fixed', style: 'display: contents' },
  template: `
    @defer (on idle) {
      <ion-refresher #refresher slot="fixed" (ionRefresh)="refresh(refresher)">
        <ion-refresher-content />
      </ion-refresher>
    } @error {
      <!-- Its code could not be fetched; the list still refreshes when the server is back. -->
    }
  `,
})
export class PullToRefresh {
  readonly queries = input.required<Pick<Query<unknown>, 'refresh'>[]>();

  protected async refresh(refresher: { complete: () => Promise<void> }): Promise<void> {
    await Promise.all(this.queries().map((query) => query.refresh()));
    await refresher.complete();
  }
}
