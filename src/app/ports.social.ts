import {
  type ApplicationConfig,
  inject,
  Injector,
  provideEnvironmentInitializer,
} from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import { Capacitor } from '@capacitor/core';
import { delay, first } from 'rxjs';
import { CHAT_CLIENT } from './interfaces/chat-client';
import { Session } from './services/session';

/** Lets the first screen have the network to itself. A phone has the code already. */
const WEB_START_DELAY_MS = 1500;

export const socialPorts: ApplicationConfig['providers'] = [
  {
    provide: CHAT_CLIENT,
    useFactory: () => {
      const injector = inject(Injector);
      return async () => (await import('./services/chat/choose-client')).chooseChatClient(injector);
    },
  },
  provideEnvironmentInitializer(() => {
    const injector = inject(Injector);
    const { user } = inject(Session);
    inject(Router)
      .events.pipe(
        first((event) => event instanceof NavigationEnd && user()?.isSetUp === true),
        delay(Capacitor.isNativePlatform() ? 0 : WEB_START_DELAY_MS),
      )
      .subscribe(() => {
        import('./services/stay-in-touch').then(
          ({ stayInTouch }) => stayInTouch(injector),
          console.warn,
        );
      });
  }),
];
