import {
  accessConfirmationBody,
  accessReview,
  timeZoneBody,
  timeZoneChoices,
} from '@rqa/domain/schemas/company';
import type { Router } from '../http/router.ts';
import { confirmAccess, readAccessReview } from './access-review.ts';
import { changeTimeZone, readTimeZones } from './time-zone.ts';

export function companyRoutes(router: Router): void {
  router.get('/company/time-zone', {
    summary: "Read the company's time zone, and those that can be chosen",
    access: 'super_admin',
    answer: timeZoneChoices,
    handle: async (call) => readTimeZones(call),
  });

  router.post('/company/time-zone', {
    summary: "Change the company's time zone",
    access: 'super_admin',
    body: timeZoneBody,
    answer: timeZoneBody,
    handle: (call, { body }) => changeTimeZone(call, body.timeZone),
  });

  router.get('/company/access', {
    summary: 'List the live keys and active admins, with the last restore',
    access: 'super_admin',
    answer: accessReview,
    handle: (call) => readAccessReview(call),
  });

  router.post('/company/access/confirm', {
    summary: 'Confirm the keys and admins after a restore',
    access: 'super_admin',
    body: accessConfirmationBody,
    answer: accessReview,
    handle: (call, { body }) => confirmAccess(call, body.restoredAt),
  });
}
