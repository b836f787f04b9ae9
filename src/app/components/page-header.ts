import { Component, input } from '@angular/core';
import { IonHeader } from '@ionic/angular/ion-header';
import { IonIcon } from '@ionic/angular/ion-icon';
import { arrowBack } from 'ionicons/icons';
import { injectGoBack } from '../common/go-back';

/** The top of a screen: its title, a way back if it has one, and any actions put inside it. */
@Component({
  selector: 'app-page-header',
  imports: [IonHeader, IonIcon],
  template: `
    <ion-header class="ion-no-border">
      <div class="bar" [class.top-level]="!backTo()">
        @if (backTo(); as fallback) {
          <button type="button" class="icon-button" aria-label="Back" (click)="goBack(fallback)">
            <ion-icon [icon]="arrowBack" aria-hidden="true" />
          </button>
        }
        <h1 class="grow">{{ heading() }}</h1>
        <ng-content />
      </div>
    </ion-header>
  `,
  styles: `
    :host {
      background: var(--ground);
    }
    .bar {
      display: flex;
      gap: 2px;
      align-items: center;
      max-width: var(--header-width, var(--column));
      min-height: 56px;
      margin: var(--ion-safe-area-top, 0) auto 0;
      padding-inline: 6px 8px;
    }
    h1 {
      overflow: hidden;
      font-size: min(1.375rem, 28px);
      line-height: 1.4;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
    .top-level {
      padding-inline-start: var(--gutter);

      h1 {
        font-size: min(1.75rem, 7vw, 36px);
      }
    }
  `,
})
export class PageHeader {
  readonly heading = input.required<string>();
  /** Where Back leads when the screen was opened directly, by a link or a push. */
  readonly backTo = input<string>();

  protected readonly arrowBack = arrowBack;
  protected readonly goBack = injectGoBack();
}
