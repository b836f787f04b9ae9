import { Component, input } from '@angular/core';

/** One message. A photo put inside it goes above the text. */
@Component({
  selector: 'app-message-bubble',
  host: { '[class.own]': 'isOwn()', '[class.waiting]': 'isWaiting()' },
  template: `
    <span class="visually-hidden">{{ author() }}:</span>
    <ng-content />
    @if (text()) {
      <p class="written" dir="auto">{{ text() }}</p>
    }
  `,
  styles: `
    :host {
      position: relative;
      display: block;
      overflow: hidden;
      border-radius: 20px 20px 20px 6px;
      background: var(--surface);
      box-shadow: inset 0 0 0 1px var(--line);
    }
    :host(.own) {
      border-radius: 20px 20px 6px;
      background: var(--terracotta);
      box-shadow: none;
      color: var(--on-accent);
    }
    :host(.waiting) {
      background: var(--terracotta-wash);
      color: var(--ink);
    }
    p {
      padding: 9px 14px;
    }
  `,
})
export class MessageBubble {
  /** For screen readers, which cannot tell the sides apart. */
  readonly author = input.required<string>();
  readonly text = input<string | null>();
  readonly isOwn = input(false);
  readonly isWaiting = input(false);
}
