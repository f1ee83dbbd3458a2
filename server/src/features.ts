import { auditRoutes } from './audit/routes.ts';
import { forgetOldCodes } from './auth/codes.ts';
import { authRoutes } from './auth/routes.ts';
import { forgetOldSignIns } from './auth/sign-ins.ts';
import { chatEvents } from './chat/events.ts';
import { chatRoutes } from './chat/routes.ts';
import { refreshCompany } from './company/company.ts';
import { companyRoutes } from './company/routes.ts';
import type { Chore } from './core/chores.ts';
import { dashboardRoutes } from './dashboard/routes.ts';
import { documentRoutes } from './documents/routes.ts';
import { exportRoutes } from './exports/routes.ts';
import { forgetPartialUploads } from './files/disk.ts';
import { addMissingChecksums } from './files/integrity.ts';
import { fileRoutes } from './files/routes.ts';
import type { Router } from './http/router.ts';
import { expireIdempotencyKeys } from './idempotency/keys.ts';
import { idempotencyRoutes } from './idempotency/routes.ts';
import { keyRoutes } from './keys/routes.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { partnerOrderRoutes } from './orders/partner-routes.ts';
import { orderRoutes } from './orders/routes.ts';
import { partnerQuotationRoutes } from './quotations/partner-routes.ts';
import { remindOfWaiting } from './quotations/queue.ts';
import { quotationRoutes } from './quotations/routes.ts';
import type { SocketEvent } from './realtime/sockets.ts';
import { staffRoutes } from './staff/routes.ts';
import { storeRoutes } from './stores/routes.ts';
import { unitRoutes } from './units/routes.ts';

export const ROUTES: ((router: Router) => void | Promise<void>)[] = [
  authRoutes,
  storeRoutes,
  unitRoutes,
  keyRoutes,
  staffRoutes,
  companyRoutes,
  quotationRoutes,
  partnerQuotationRoutes,
  documentRoutes,
  orderRoutes,
  partnerOrderRoutes,
  exportRoutes,
  chatRoutes,
  fileRoutes,
  dashboardRoutes,
  notificationRoutes,
  auditRoutes,
  idempotencyRoutes,
];

export const SOCKET_EVENTS: SocketEvent[] = chatEvents;

export const CHORES: Chore[] = [
  refreshCompany,
  remindOfWaiting,
  expireIdempotencyKeys,
  forgetOldCodes,
  forgetOldSignIns,
  forgetPartialUploads,
  addMissingChecksums,
];
