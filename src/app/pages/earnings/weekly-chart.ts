import { Component, computed, input } from '@angular/core';
import type { Earnings } from '#domain/api/earnings';
import { MoneyPipe } from '../../common/money.pipe';

const DAY_AND_MONTH = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

/** Bars to the eye, and a list of weeks and amounts to a screen reader. */
@Component({
  selector: 'app-weekly-chart',
  imports: [MoneyPipe],
  template: `
    <figure>
      <figcaption class="wrap small muted">
        <span>Earned each week</span>
        <span>Best: {{ best() | money: currency() }}</span>
      </figcaption>
      <ol>
        @for (bar of bars(); track bar.label) {
          <li>
            <span class="visually-hidden">
              Week of {{ bar.label }}: {{ bar.earnedMinor | money: currency() }}
            </span>
            <span class="track"
              ><span [class.none]="!bar.height" [style.height.%]="bar.height"></span
            ></span>
            <span class="week muted" aria-hidden="true">{{ bar.label }}</span>
          </li>
        }
      </ol>
    </figure>
  `,
  styles: `
    figcaption {
      justify-content: space-between;
      padding-block: 12px 8px;
      border-top: 1px solid var(--line);
    }
    ol {
      display: grid;
      grid-auto-columns: minmax(0, 1fr);
      grid-auto-flow: column;
      gap: 6px;
    }
    .track {
      display: grid;
      align-items: end;
      height: 84px;

      > span {
        min-height: 2px;
        border-radius: 6px 6px 0 0;
        background: var(--herb);
      }
      > .none {
        background: var(--line);
      }
    }
    .week {
      display: block;
      width: min-content;
      margin: 4px auto 0;
      font-size: min(0.75rem, 13px);
      line-height: 1.2;
      text-align: center;
      overflow-wrap: normal;
    }
  `,
})
export class WeeklyChart {
  readonly weeks = input.required<Earnings['weeks']>();
  readonly currency = input.required<string>();

  protected readonly best = computed(() =>
    Math.max(0, ...this.weeks().map(({ earnedMinor }) => earnedMinor)),
  );
  protected readonly bars = computed(() =>
    this.weeks().map(({ weekStart, earnedMinor }) => ({
      label: DAY_AND_MONTH.format(new Date(weekStart)),
      earnedMinor,
      height: earnedMinor > 0 ? (100 * earnedMinor) / this.best() : 0,
    })),
  );
}
