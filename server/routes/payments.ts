import type { Routes } from '../common/routing.ts';

export const paymentRoutes: Routes = () => undefined;
