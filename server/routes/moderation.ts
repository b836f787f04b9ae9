import type { Routes } from '../common/routing.ts';

export const moderationRoutes: Routes = () => undefined;
