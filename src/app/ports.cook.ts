import {
  type ApplicationConfig,
  inject,
  Injector,
  provideEnvironmentInitializer,
} from '@angular/core';
import { Capacitor } from '@capacitor/core';
import { PHOTO_LIBRARY } from './interfaces/photo-library';

export const cookPorts: ApplicationConfig['providers'] = [
  {
    provide: PHOTO_LIBRARY,
    useFactory: () => {
      const injector = inject(Injector);
      return async () => injector.get((await import('./services/photos')).Photos);
    },
  },
  provideEnvironmentInitializer(() => {
    if (Capacitor.getPlatform() !== 'android') return;
    const injector = inject(Injector);
    void import('./services/camera-recovery').then(({ CameraRecovery }) =>
      injector.get(CameraRecovery).resume(),
    );
  }),
];
