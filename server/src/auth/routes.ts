import {
  codeReceipt,
  codeRequestBody,
  profile,
  refreshBody,
  tokenPair,
  verifyBody,
} from '@rqa/domain/schemas/auth';
import { z } from 'zod';
import { readCompany } from '../company/company.ts';
import { addressOf } from '../http/access.ts';
import type { Router } from '../http/router.ts';
import { sendSignInCode, signInWithCode } from './codes.ts';
import { rotateTokens, signOutDevice } from './sign-ins.ts';

export function authRoutes(router: Router): void {
  router.post('/auth/request-code', {
    summary: 'E-mail a sign-in code to an admin',
    access: 'public',
    body: codeRequestBody,
    answer: codeReceipt,
    handle: async (call, { body, request }) => ({
      delivery: await sendSignInCode(call, body.email, addressOf(request)),
    }),
  });

  router.post('/auth/verify', {
    summary: 'Exchange a sign-in code for tokens',
    access: 'public',
    body: verifyBody,
    answer: tokenPair,
    handle: (call, { body, request }) => signInWithCode(call, body, addressOf(request)),
  });

  router.post('/auth/refresh', {
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshBody,
    answer: tokenPair,
    handle: (call, { body }) => rotateTokens(call, body.refreshToken),
  });

  router.post('/auth/sign-out', {
    summary: "End this device's sign-in",
    access: 'public',
    body: refreshBody,
    answer: z.object({}),
    handle: async (call, { body }) => {
      await signOutDevice(call, body.refreshToken);
      return {};
    },
  });

  router.get('/me', {
    summary: 'Read the signed-in admin',
    access: 'admin',
    answer: profile,
    handle: async (call) => {
      // Read afresh, since the app may hear of a change before this server does.
      const { timeZone, accessUnconfirmed } = await readCompany(call.db);
      return {
        ...call.caller,
        timeZone: call.timeZoneSetting ?? timeZone ?? call.timeZone,
        accessUnconfirmed: call.caller.role === 'super_admin' && accessUnconfirmed === 1,
      };
    },
  });
}
