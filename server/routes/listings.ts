import type { Routes } from '../common/routing.ts';

export const listingRoutes: Routes = () => undefined;
