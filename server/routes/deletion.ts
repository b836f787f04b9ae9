import type { Routes } from '../common/routing.ts';

export const deletionRoutes: Routes = () => undefined;
