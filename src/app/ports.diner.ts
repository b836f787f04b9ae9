import { type ApplicationConfig, inject, provideAppInitializer } from '@angular/core';
import { CARD_FORM, type MountCardForm } from './interfaces/card-form';
import type { Lazy } from './interfaces/lazy';
import { ServerConfig } from './services/server-config';
import { UpcomingReservations } from './services/upcoming-reservations';

function chooseCardForm(): Lazy<MountCardForm> {
  const config = inject(ServerConfig);
  return async () => {
    const { payments } = await config.fetch();
    if (payments.provider === 'simulator') {
      return (await import('./pages/reserve/demo-card-form')).mountDemoCardForm;
    }
    const { mountAirwallexCard } = await import('./services/airwallex-card');
    return (place) => mountAirwallexCard(place, payments.env);
  };
}

export const dinerPorts: ApplicationConfig['providers'] = [
  { provide: CARD_FORM, useFactory: chooseCardForm },
  // From the start, so that codes and addresses are saved and erased whichever screens are opened.
  provideAppInitializer(() => void inject(UpcomingReservations)),
];
