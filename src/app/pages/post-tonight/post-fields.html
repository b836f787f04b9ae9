@let fields = post().fields;
<div class="pair">
  <div>
    <span class="label" aria-hidden="true">Portions</span>
    <app-stepper [max]="maxPortions" [(value)]="fields.portions().value" />
  </div>
  <app-text-field
    class="grow"
    inputMode="decimal"
    [label]="priceLabel()"
    [hint]="priceHint()"
    [field]="fields.price"
  />
</div>

<div>
  <div class="pair">
    @for (time of ['startTime', 'endTime']; track time) {
      @let field = $first ? fields.startTime : fields.endTime;
      <label class="grow">
        <span class="label">{{ $first ? 'Pickup from' : 'Until' }}</span>
        <input
          class="input"
          type="time"
          aria-describedby="window-note"
          [formField]="field"
          [attr.aria-invalid]="!!timeError() && field().invalid()"
        />
      </label>
    }
  </div>
  <p id="window-note" class="note small muted" aria-live="polite">
    <span [class.error]="timeError()">{{ timeError() ?? timeHint() }}</span>
  </p>
</div>

<app-text-field
  label="Note (optional)"
  placeholder="Bring a container if you can."
  hint="It’s public, so leave your address out."
  [isMultiline]="true"
  [field]="fields.note"
  [countTo]="maxNoteLength"
/>

<div>
  <span class="label" aria-hidden="true">Who can reserve</span>
  <app-segments label="Who can reserve" [options]="audiences" [(value)]="fields.audience().value" />
</div>
