import type { Routes } from '../common/routing.ts';

export const reservationRoutes: Routes = () => undefined;
