import type { Routes } from '../common/routing.ts';

export const placeRoutes: Routes = () => undefined;
