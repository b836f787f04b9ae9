import { Component, CUSTOM_ELEMENTS_SCHEMA, input } from '@angular/core';
import { defineCustomElement as defineContent } from '@ionic/core/components/ion-refresher-content.js';
import { defineCustomElement as defineRefresher } from '@ionic/core/components/ion-refresher.js';
import type { Query } from '../interfaces/query';

// Ionic's own elements: the tabs import every Angular wrapper, so one in use joins the first load.
defineRefresher();
defineContent();

/** The part of `PullToRefresh` that loads later. */
@Component({
  selector: 'app-refresher',
  schemas: [CUSTOM_ELEMENTS_SCHEMA],
  host: { style: 'display: contents' },
  template: `
    <ion-refresher #refresher slot="fixed" (ionRefresh)="refresh(refresher)">
      <ion-refresher-content />
    </ion-refresher>
  `,
})
export class Refresher {
  readonly queries = input.required<Pick<Query<unknown>, 'refresh'>[]>();

  protected async refresh(refresher: HTMLIonRefresherElement): Promise<void> {
    await Promise.all(this.queries().map((query) => query.refresh()));
    await refresher.complete();
  }
}
