import { idParams, pageOf, pageQuery } from '@rqa/domain/schemas/common';
import { inviteBody, staffMember, staffPatchBody } from '@rqa/domain/schemas/directory';
import type { Router } from '../http/router.ts';
import { editAdmin, inviteAdmin, listStaff } from './staff.ts';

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
    answer: staffMember,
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
}
