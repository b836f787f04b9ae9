<div class="line">
  <button
    type="button"
    class="area pressable"
    [attr.aria-label]="areaLabel() + ', change area'"
    (click)="area.move()"
  >
    <ion-icon [icon]="icons.locationOutline" aria-hidden="true" />
    <span>{{ areaLabel() }}</span>
  </button>
  <button
    type="button"
    class="icon-button view"
    [attr.aria-label]="showsMap() ? 'Show list' : 'Show map'"
    (click)="showsMap.set(!showsMap())"
  >
    <ion-icon [icon]="showsMap() ? icons.listOutline : icons.mapOutline" aria-hidden="true" />
  </button>
  <a class="button soft compact" routerLink="/post">
    <ion-icon [icon]="icons.add" aria-hidden="true" />
    Post tonight
  </a>
</div>
<div class="line">
  <select
    #radius
    class="choice"
    aria-label="Radius"
    [disabled]="!isOnline()"
    (change)="chooseRadius(radius)"
  >
    @for (km of area.radiusChoices(); track km) {
      <option [value]="km" [selected]="km === area.radiusKm()">{{ km }} km</option>
    }
  </select>
  <app-segments
    label="Everyone nearby, or friends only"
    [options]="audiences"
    [(value)]="feed.friendsOnly"
  />
</div>
