import type { Routes } from '../common/routing.ts';

export const photoRoutes: Routes = () => undefined;
