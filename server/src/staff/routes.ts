import { idParams, pageOf, pageQuery } from '@rqa/domain/schemas/common';
import { inviteBody, invitedMember, staffMember, staffPatchBody } from '@rqa/domain/schemas/directory';
import type { Router } from '../http/router.ts';
import { editAdmin, inviteAdmin, listStaff, signOutEverywhere } from './staff.ts';

export function staffRoutes(router: Router): void {
  router.get('/staff', {
    summary: 'List admins',
    access: 'super_admin',
    query: pageQuery,
    answer: pageOf(staffMember),
    handle: (call, { query }) => listStaff(call, query),
  });

  router.post('/staff', {
    summary: 'Invite an admin by e-mail',
    access: 'super_admin',
    body: inviteBody,
    answer: invitedMember,
    handle: (call, { body }) => inviteAdmin(call, body),
  });

  router.patch('/staff/:id', {
    summary: "Change an admin's name or role, or deactivate or reactivate them",
    access: 'super_admin',
    params: idParams,
    body: staffPatchBody,
    answer: staffMember,
    handle: (call, { params, body }) => editAdmin(call, params.id, body),
  });

  router.post('/staff/:id/sign-out', {
    summary: "End an admin's sign-ins on every device",
    access: 'super_admin',
    params: idParams,
    answer: staffMember,
    handle: (call, { params }) => signOutEverywhere(call, params.id),
  });

  router.post('/me/sign-out-elsewhere', {
    summary: "End the caller's sign-ins on every other device",
    access: 'admin',
    answer: staffMember,
    handle: (call) => signOutEverywhere(call, call.caller.id, call.caller.signInId),
  });
}
