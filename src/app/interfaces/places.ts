import { InjectionToken } from '@angular/core';
import type { Place } from '#domain/api/places';
import type { Lazy } from './lazy';

export type LocationProblem = 'denied' | 'switched_off' | 'no_fix';

export interface FoundPlace extends Place {
  /** What was typed to find it. It is absent when the device gave the point. */
  typed?: string;
}

export interface Places {
  /** Several matches mean that the address is ambiguous. No match rejects. */
  search(address: string): Promise<Place[]>;
  /** Where the device is. A coarse fix has the precision `area`. */
  locate(need: Place['precision']): Promise<Place | LocationProblem>;
  /** Only on a phone: a web page cannot open the browser's settings. */
  readonly openSettings?: () => Promise<unknown>;
}

export const PLACES = new InjectionToken<Lazy<Places>>('Places');
