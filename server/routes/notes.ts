import type { Routes } from '../common/routing.ts';

export const noteRoutes: Routes = () => undefined;
