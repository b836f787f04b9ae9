import { Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { links } from '#domain/links';
import { TimeOrDayPipe } from '../../common/time-or-day.pipe';
import { Avatar } from '../../components/avatar';
import type { ConversationLine } from './conversation-lines';

@Component({
  selector: 'app-conversation-row',
  imports: [Avatar, RouterLink, TimeOrDayPipe],
  template: `
    @let row = line();
    <a
      class="row pressable"
      [class.unread]="row.unreadCount"
      [routerLink]="thread(row.person.id)"
      [state]="{ person: row.person }"
    >
      <app-avatar [person]="row.person" [size]="52" />
      <span class="grow lines">
        <strong>{{ row.person.displayName }}</strong>
        @if (row.isRefused) {
          <span class="tag danger">Not sent</span>
        } @else if (row.sentAt) {
          <span class="small muted">{{ row.sentAt | timeOrDay: now() }}</span>
        } @else {
          <span class="tag saffron">Queued</span>
        }
        <span class="preview">{{ row.preview }}</span>
        @if (row.unreadCount) {
          <span class="count"
            >{{ row.unreadCount }}<span class="visually-hidden"> unread</span></span
          >
        }
      </span>
    </a>
  `,
  styleUrl: './conversation-row.scss',
})
export class ConversationRow {
  readonly line = input.required<ConversationLine>();
  readonly now = input.required<Date>();

  protected readonly thread = links.thread;
}
