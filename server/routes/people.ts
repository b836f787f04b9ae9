import type { Routes } from '../common/routing.ts';

export const peopleRoutes: Routes = () => undefined;
