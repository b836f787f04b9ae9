import {
  type ApplicationConfig,
  inject,
  provideAppInitializer,
  provideBrowserGlobalErrorListeners,
} from '@angular/core';
import { provideRouter, RouteReuseStrategy, withComponentInputBinding } from '@angular/router';
import { IonicRouteStrategy } from '@ionic/angular/ionic-route-strategy';
import { routes } from './app.routes';
import { HAPTICS } from './interfaces/haptics';
import { VIEWER } from './interfaces/viewer';
import { cookPorts } from './ports.cook';
import { dinerPorts } from './ports.diner';
import { phonePorts } from './ports.phone';
import { socialPorts } from './ports.social';
import { Account } from './services/account';
import { BadgeCounts } from './services/badge-counts';
import { DeviceHaptics } from './services/device-haptics';
import { provideIonic } from './services/provide-ionic';
import { ServerConfig } from './services/server-config';
import { Session } from './services/session';

export const appConfig: ApplicationConfig = {
  providers: [
    provideBrowserGlobalErrorListeners(),
    provideIonic({
      useSetInputAPI: true,
      // They act only on Ionic's own inputs, which the app does not use.
      inputShims: false,
      animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
      focusManagerPriority: ['heading', 'content'],
    }),
    provideRouter(routes, withComponentInputBinding()),
    { provide: RouteReuseStrategy, useClass: IonicRouteStrategy },
    provideAppInitializer(() => {
      inject(Account);
      return Promise.all([inject(Session).restore(), inject(ServerConfig).restore()]);
    }),
    { provide: HAPTICS, useExisting: DeviceHaptics },
    { provide: VIEWER, useExisting: BadgeCounts },
    dinerPorts,
    cookPorts,
    socialPorts,
    phonePorts,
  ],
};
