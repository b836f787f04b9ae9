@let failure = query().failure();
@if (query().value() !== undefined) {
  <!-- Offline, the banner at the top of the app already says so. -->
  @if (failure && failure.code !== 'offline') {
    <p class="callout saffron stale" role="status">
      <span class="grow">This may be out of date.</span>
      <button type="button" class="button plain compact" (click)="query().refresh()">
        Try again
      </button>
    </p>
  }
  @let paged = list();
  @if (paged?.items()?.length === 0) {
    <ng-content select="[empty]" />
  } @else {
    <ng-content />
    @if (paged && paged.hasMore()) {
      <app-load-more [list]="paged" />
    }
  }
} @else if (failure) {
  @let isGone = failure.code === 'not_found';
  <app-empty-state
    role="alert"
    [icon]="failedIcon"
    [heading]="isGone ? 'Nothing here' : 'This didn’t load'"
  >
    <p>{{ failure.message }}</p>
    @if (!isGone) {
      <button type="button" class="button soft" (click)="query().refresh()">Try again</button>
    }
  </app-empty-state>
} @else {
  <div class="skeleton" [class]="skeleton()" role="status" aria-label="Loading">
    <div></div>
    <div></div>
    <div></div>
    <div></div>
  </div>
}
