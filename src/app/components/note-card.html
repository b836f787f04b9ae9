<div class="row">
  <app-avatar [person]="author()" [size]="40" />
  <div class="grow">
    @if (note().authorId; as authorId) {
      <a [routerLink]="['/people', authorId]">{{ author().displayName }}</a>
    } @else {
      {{ author().displayName }}
    }
    @if (note().author?.isSample) {
      <span class="small muted"> (sample)</span>
    }
    <p class="small muted">
      {{ note().dishName }} · <span class="unbroken">{{ note().createdAt | when: 'day' }}</span>
    </p>
  </div>
  @if (canReport()) {
    <button type="button" class="icon-button" aria-label="Report this note" (click)="report.emit()">
      <ion-icon [icon]="icons.flagOutline" aria-hidden="true" />
    </button>
  }
</div>
@if (note().hearts; as hearts) {
  <div
    class="hearts"
    role="img"
    [attr.aria-label]="hearts + ' of ' + heartPlaces.length + ' hearts'"
  >
    @for (place of heartPlaces; track place) {
      <ion-icon [icon]="icons.heart" [class.given]="place < hearts" aria-hidden="true" />
    }
  </div>
}
<p class="written">{{ note().text }}</p>
@if (note().photoUrl; as url) {
  <img
    loading="lazy"
    sizes="min(100vw, 640px)"
    [srcset]="sourceSet(url)"
    alt="Photo with the note"
  />
}
