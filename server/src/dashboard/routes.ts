import { dashboard, dashboardQuery } from '@rqa/domain/schemas/overview';
import type { Router } from '../http/router.ts';
import { readDashboard } from './dashboard.ts';

export function dashboardRoutes(router: Router): void {
  router.get('/dashboard', {
    summary: 'Read the counts by status, the overdue orders and recent activity',
    access: 'admin',
    query: dashboardQuery,
    answer: dashboard,
    handle: (call, { query }) => readDashboard(call, query),
  });
}
