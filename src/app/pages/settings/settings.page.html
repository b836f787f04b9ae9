<app-page-header heading="Settings" [backTo]="myProfile" />
<ion-content>
  <div class="page">
    <section class="stack">
      <h2>Finding dinner</h2>
      <div class="card divided">
        <button appMenuRow type="button" [detail]="me()?.areaLabel" (click)="changeArea()">
          Your area
        </button>
        <app-radius-setting />
        <button appMenuRow type="button" [detail]="avoided() || 'None'" (click)="changeAllergens()">
          Allergens to avoid
        </button>
      </div>
    </section>

    <section class="stack">
      <h2>Cooking</h2>
      <div class="card">
        <button
          appMenuRow
          type="button"
          [detail]="me()?.address?.line ?? 'Not set'"
          (click)="changeAddress()"
        >
          Pickup address
        </button>
      </div>
    </section>

    <app-notice-settings />

    <section class="stack">
      <h2>Account</h2>
      <div class="card divided">
        <a appMenuRow routerLink="/settings/blocked">Blocked people</a>
        <button appMenuRow type="button" [detail]="me()?.email" (click)="signOut()">
          Sign out
        </button>
        <a appMenuRow class="danger" routerLink="/settings/delete-account">Delete account</a>
      </div>
    </section>

    <app-about />
  </div>
</ion-content>
