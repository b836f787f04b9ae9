import { Component, input } from '@angular/core';
import type { Draft } from '../interfaces/draft';

/** Says so when a form has opened with a draft, and offers to drop it. */
@Component({
  selector: 'app-draft-notice',
  template: `
    @if (draft().isRestored()) {
      <p class="callout herb" role="status">
        We kept what you entered.
        <button type="button" class="button plain compact" (click)="draft().startOver()">
          Start over
        </button>
      </p>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    p {
      flex-wrap: wrap;
      gap: 0;
      align-items: center;
      justify-content: space-between;
      padding: 2px 0 2px 14px;
    }
  `,
})
export class DraftNotice {
  readonly draft = input.required<Draft>();
}
