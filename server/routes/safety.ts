import type { Routes } from '../common/routing.ts';

export const safetyRoutes: Routes = () => undefined;
