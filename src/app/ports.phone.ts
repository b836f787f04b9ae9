import { type ApplicationConfig, inject, Injector } from '@angular/core';
import type { Lazy } from './interfaces/lazy';
import { type DrawMap, MAP_VIEW } from './interfaces/map-view';
import { PLACES, type Places } from './interfaces/places';
import { ServerConfig } from './services/server-config';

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

export const phonePorts: ApplicationConfig['providers'] = [
  { provide: MAP_VIEW, useFactory: selectedMap },
  { provide: PLACES, useFactory: devicePlaces },
];
