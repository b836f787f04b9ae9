import { InjectionToken } from '@angular/core';

export interface Haptics {
  /** A swipe has crossed its threshold. */
  tick(): void;
  /** A dinner was reserved, posted or handed over. */
  success(): void;
}

export const HAPTICS = new InjectionToken<Haptics>('Haptics');
