<button type="button" class="button soft wide" [disabled]="isLocating()" (click)="locate()">
  <ion-icon [icon]="icons.locateOutline" aria-hidden="true" />
  {{ isLocating() ? 'Finding you…' : 'Use my location' }}
</button>
@if (locationProblem(); as problem) {
  <div class="callout saffron problem" role="alert">
    <p>{{ problem }}</p>
    @if (openSettings(); as open) {
      <button type="button" class="button outline compact" (click)="open()">Open Settings</button>
    }
  </div>
}

<form class="stack" novalidate (submit)="search($event)" (input)="forgetPlace()">
  <app-text-field
    label="Address"
    autocomplete="street-address"
    placeholder="12 Elm St, Leeds LS6 1AA"
    [hint]="need() === 'door' ? 'Include the town.' : 'A street and town, or just the town.'"
    [field]="form.address"
  />
  @if (searchFailure(); as failure) {
    <p class="callout danger" role="alert">{{ failure }}</p>
  }
  <button class="button outline wide" [disabled]="form().submitting()">
    {{ form().submitting() ? 'Looking…' : searchFailure() ? 'Try again' : 'Find address' }}
  </button>
</form>

<div #results class="stack" aria-live="polite">
  @if (matches().length > 0) {
    <fieldset>
      <legend class="label">Which one do you mean?</legend>
      <div class="card divided">
        @for (match of matches(); track $index) {
          <button
            type="button"
            class="match row pressable"
            [attr.aria-pressed]="match === place()"
            (click)="place.set(match)"
          >
            <span class="grow">{{ match.description }}</span>
            @if (match === place()) {
              <ion-icon [icon]="icons.checkmarkCircle" aria-hidden="true" />
            }
          </button>
        }
      </div>
    </fieldset>
  } @else if (place(); as found) {
    <div class="callout herb found">
      <ion-icon [icon]="icons.checkmarkCircle" aria-hidden="true" />
      <p>
        <strong class="display">{{ found.areaLabel }}</strong>
        @if (found.typed && found.precision === 'area') {
          {{ found.description }}
        }
      </p>
    </div>
  }
  <p class="credit muted">Place names © GeoNames, CC BY 4.0</p>
</div>
