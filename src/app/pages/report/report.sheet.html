<app-sheet-frame [heading]="'Report this ' + wording().noun">
  <p class="muted">
    Only the people who run this service see your report. If anyone is in danger, call the emergency
    services first.
  </p>
  <div class="wrap" role="group" aria-label="Common reasons">
    @for (reason of wording().reasons; track reason) {
      <button type="button" class="choice" (click)="addReason(reason)">{{ reason }}</button>
    }
  </div>
  <app-text-field
    label="What’s wrong?"
    [field]="report.reason"
    [isMultiline]="true"
    [countTo]="maxLength"
  />
  <div actions class="action-bar">
    @if (failure(); as message) {
      <p class="error" role="alert">{{ message }}</p>
    }
    <button type="button" class="button wide" [disabled]="report().submitting()" (click)="send()">
      Send report
    </button>
  </div>
</app-sheet-frame>
