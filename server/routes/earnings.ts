import type { Routes } from '../common/routing.ts';

export const earningsRoutes: Routes = () => undefined;
