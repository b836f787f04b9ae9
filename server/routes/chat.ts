import type { Routes } from '../common/routing.ts';

export const chatRoutes: Routes = () => undefined;
