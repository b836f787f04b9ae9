import { Component, DestroyRef, ElementRef, inject, input } from '@angular/core';
import type { PagedQuery } from '../interfaces/query';

/** Fetches the next page as it nears the screen. The button is for keyboards, and after a failure. */
@Component({
  selector: 'app-load-more',
  host: { '[class.failed]': 'list().failure()' },
  template: `<button type="button" class="button plain wide" (click)="load()">
    {{ label() }}
  </button>`,
  // The margin of an observer does not reach into a scrolling element, so the host itself reaches up.
  styles: `
    :host {
      display: block;
      margin-top: -100vh;
      padding-top: 100vh;
      visibility: hidden;
    }
    button {
      visibility: visible;
    }
    // Unseen, it does not jump when the next page pushes it down.
    :host(:not(.failed)) button:not(:focus-visible) {
      opacity: 0;
    }
  `,
})
export class LoadMore {
  readonly #element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  readonly #observer = new IntersectionObserver((entries) => {
    if (entries.at(-1)?.isIntersecting && !this.list().failure()) void this.load();
  });

  readonly list = input.required<Pick<PagedQuery<unknown>, 'loadMore' | 'failure'>>();
  readonly label = input('Show more');

  constructor() {
    this.#observer.observe(this.#element);
    inject(DestroyRef).onDestroy(() => this.#observer.disconnect());
  }

  protected async load(): Promise<void> {
    this.#observer.unobserve(this.#element);
    await this.list().loadMore();
    requestAnimationFrame(() => {
      if (this.#element.isConnected) this.#observer.observe(this.#element);
    });
  }
}
