import {
  type ApplicationConfig,
  ApplicationRef,
  inject,
  Injector,
  isDevMode,
  provideAppInitializer,
} from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { SECOND } from '#domain/time';
import type { Lazy } from './interfaces/lazy';
import { type DrawMap, MAP_VIEW } from './interfaces/map-view';
import { PLACES, type Places } from './interfaces/places';
import { ServerConfig } from './services/server-config';

/** The service worker fetches every screen, so it waits until the first one has what it needs. */
const SERVICE_WORKER_DELAY = 3 * SECOND;

function selectedMap(): Lazy<DrawMap> {
  const config = inject(ServerConfig);
  return async () => {
    const { map } = config.value() ?? (await config.fetch());
    return map.provider === 'google'
      ? (await import('./services/google-map')).googleMap(map)
      : (await import('./services/leaflet-map')).leafletMap(map);
  };
}

function devicePlaces(): Lazy<Places> {
  const injector = inject(Injector);
  return async () => injector.get((await import('./services/device-places')).DevicePlaces);
}

function startShell(): void {
  const injector = inject(Injector);
  if (Capacitor.isNativePlatform()) {
    void import('./services/phone-shell').then(({ PhoneShell }) =>
      injector.get(PhoneShell).start(),
    );
  } else if ('serviceWorker' in navigator && !isDevMode()) {
    const register = (): void =>
      void navigator.serviceWorker.register('service-worker.js').catch(console.warn);
    void inject(ApplicationRef)
      .whenStable()
      .then(() => setTimeout(register, SERVICE_WORKER_DELAY));
  }
}

export const phonePorts: ApplicationConfig['providers'] = [
  { provide: MAP_VIEW, useFactory: selectedMap },
  { provide: PLACES, useFactory: devicePlaces },
  provideAppInitializer(startShell),
];
