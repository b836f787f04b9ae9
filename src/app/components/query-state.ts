import { Component, computed, input } from '@angular/core';
import { cloudOfflineOutline } from 'ionicons/icons';
import type { PagedQuery, Query } from '../interfaces/query';
import { EmptyState } from './empty-state';
import { LoadMore } from './load-more';

type AnyQuery = Omit<Query<unknown>, 'update'> | Omit<PagedQuery<unknown>, 'update'>;

/**
 * Shows its content once a query has a value, and otherwise a skeleton or the failure. For a
 * paged query it also loads more, and shows the child marked `empty` when there are no items.
 */
@Component({
  selector: 'app-query-state',
  imports: [EmptyState, LoadMore],
  templateUrl: './query-state.html',
  styleUrl: './query-state.scss',
})
export class QueryState {
  readonly query = input.required<AnyQuery>();
  readonly skeleton = input<'rows' | 'cards' | 'tiles'>('rows');

  protected readonly failedIcon = cloudOfflineOutline;
  protected readonly list = computed(() => {
    const query = this.query();
    return 'items' in query ? query : undefined;
  });
}
