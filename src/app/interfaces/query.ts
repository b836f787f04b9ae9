import type { Signal } from '@angular/core';
import type { Page } from '#domain/api/fields';

/** Server data as a screen sees it: the saved copy at once, then the server's answer. */
export interface Query<Value> {
  readonly value: Signal<Value | undefined>;
  /** Why the last fetch failed. With a value, that value is stale. */
  readonly failure: Signal<{ code: string; message: string } | undefined>;
  refresh(): Promise<void>;
  /** Changes the value in place, for a live event or a reply that is already in hand. */
  update(change: (value: Value) => Value): void;
}

export interface PagedQuery<Item> extends Query<Page<Item>> {
  readonly items: Signal<Item[]>;
  readonly hasMore: Signal<boolean>;
  loadMore(): Promise<void>;
}
