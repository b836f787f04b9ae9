import type { Routes } from '../common/routing.ts';

export const noticeRoutes: Routes = () => undefined;
