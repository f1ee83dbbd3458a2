import { idParams, pageOf, pageQuery } from '@rqa/domain/schemas/common';
import { newStoreBody, store, storePatchBody } from '@rqa/domain/schemas/directory';
import type { Router } from '../http/router.ts';
import { addStore, editStore, listStores } from './stores.ts';

export function storeRoutes(router: Router): void {
  router.get('/stores', {
    summary: 'List stores',
    access: 'admin',
    query: pageQuery,
    answer: pageOf(store),
    handle: (call, { query }) => listStores(call, query),
  });

  router.post('/stores', {
    summary: 'Add a store',
    access: 'admin',
    body: newStoreBody,
    answer: store,
    handle: (call, { body }) => addStore(call, body),
  });

  router.patch('/stores/:id', {
    summary: 'Edit, activate or deactivate a store',
    access: 'admin',
    params: idParams,
    body: storePatchBody,
    answer: store,
    handle: (call, { params, body }) => editStore(call, params.id, body),
  });
}
