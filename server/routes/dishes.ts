import type { Routes } from '../common/routing.ts';

export const dishRoutes: Routes = () => undefined;
