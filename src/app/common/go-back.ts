import { inject } from '@angular/core';
import { IonRouterOutlet } from '@ionic/angular/ion-router-outlet';
import { NavController } from '@ionic/angular/nav-controller';

/** A way off this screen. It leads to `fallback` when a link or a push opened the screen directly. */
export function injectGoBack(): (fallback: string) => void {
  const navigation = inject(NavController);
  const outlet = inject(IonRouterOutlet);
  return (fallback) => {
    if (outlet.canGoBack()) navigation.back();
    else void navigation.navigateBack(fallback);
  };
}
