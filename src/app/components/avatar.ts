import { Component, computed, input } from '@angular/core';
import type { Person } from '#domain/api/fields';
import { photoAt } from '../common/photo-source';
import { initialOf, toneOf } from '../common/tone';

/** Someone's face, or their initial. It is decoration: put the name beside it. */
@Component({
  selector: 'app-avatar',
  template: `
    @if (person().photoUrl; as url) {
      <img [src]="photoAt(url, 240)" alt="" loading="lazy" decoding="async" draggable="false" />
    }
  `,
  host: {
    'aria-hidden': 'true',
    '[attr.data-initial]': 'initial()',
    '[style.--size.px]': 'size()',
    '[style.color]': '`var(--${tone()})`',
    '[style.background]': '`var(--${tone()}-wash)`',
  },
  styles: `
    :host {
      position: relative;
      display: inline-grid;
      flex: none;
      place-items: center;
      width: var(--size);
      height: var(--size);
      overflow: hidden;
      border-radius: 50%;
      font: calc(var(--size) * 0.48) / 1 var(--display-font);

      &::before {
        content: attr(data-initial);
      }
    }
    img {
      position: absolute;
      width: 100%;
      height: 100%;
      object-fit: cover;
    }
  `,
})
export class Avatar {
  readonly person = input.required<Pick<Person, 'displayName' | 'photoUrl'>>();
  readonly size = input(44);

  protected readonly photoAt = photoAt;
  protected readonly initial = computed(() => initialOf(this.person().displayName));
  protected readonly tone = computed(() => toneOf(this.person().displayName));
}
