import { idParams, pageOf, pageQuery } from '@rqa/domain/schemas/common';
import { newUnitBody, unit, unitPatchBody } from '@rqa/domain/schemas/directory';
import type { Router } from '../http/router.ts';
import { addUnit, editUnit, listUnits } from './units.ts';

export function unitRoutes(router: Router): void {
  router.get('/units', {
    summary: 'List units',
    access: 'admin',
    query: pageQuery,
    answer: pageOf(unit),
    handle: (call, { query }) => listUnits(call, query),
  });

  router.post('/units', {
    summary: 'Add a unit',
    access: 'admin',
    body: newUnitBody,
    answer: unit,
    handle: (call, { body }) => addUnit(call, body),
  });

  router.patch('/units/:id', {
    summary: 'Edit, activate or deactivate a unit',
    access: 'admin',
    params: idParams,
    body: unitPatchBody,
    answer: unit,
    handle: (call, { params, body }) => editUnit(call, params.id, body),
  });
}
