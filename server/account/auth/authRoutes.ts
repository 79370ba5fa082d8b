import {
  appleSignInRequestSchema,
  googleSignInRequestSchema,
  magicLinkRequestSchema,
  signInProofSchema,
  verifyRequestSchema,
  type Session,
  type SignInProof,
} from '@furrow/core';
import { Router } from 'express';

import type { Dependencies } from '../../dependencies';
import { getClientAddress } from '../../http/clientAddress';
import type { Guards } from '../../http/guards';
import { parseInput, readJsonBody } from '../../http/parseInput';
import { getSession } from './authenticator';
import { getMagicLinkStatus, LINK_PAGE_PATHS, sendMagicLink } from './magicLinks';
import { renderOpenAppPage } from './openAppPage';
import { deleteSession } from './sessions';
import { exchangeProofForSession, linkGoogleAccount } from './signIn';

export function createAuthRoutes(dependencies: Dependencies, guards: Guards): Router {
  const { pool, clock, appLinkBase } = dependencies;
  const router = Router();

  function signInUser(proof: SignInProof): Promise<Session> {
    return exchangeProofForSession(dependencies, proof, 'signIn');
  }

  router.post('/auth/magic', guards.anonymous, readJsonBody, async (request, response) => {
    const { email, intent } = parseInput(magicLinkRequestSchema, request.body);
    await sendMagicLink(
      dependencies,
      { email, audience: 'app' },
      getClientAddress(request),
      intent,
    );
    response.sendStatus(204);
  });

  // Mail scanners fetch links, so this route only reads the token's status.
  router.get(LINK_PAGE_PATHS.app, guards.anonymous, async (request, response) => {
    const token = typeof request.query.token === 'string' ? request.query.token : '';
    const intent = request.query.intent === 'restore' ? 'restore' : 'signIn';
    const status = await getMagicLinkStatus(pool, token, clock.getNowMs());
    response.status(status === 'valid' ? 200 : 410);
    response.send(renderOpenAppPage(status, token, appLinkBase, intent));
  });

  router.post('/auth/verify', guards.anonymous, readJsonBody, async (request, response) => {
    const body = parseInput(verifyRequestSchema, request.body);
    response.json(await signInUser({ provider: 'email', ...body }));
  });

  router.post('/auth/google', guards.anonymous, readJsonBody, async (request, response) => {
    const body = parseInput(googleSignInRequestSchema, request.body);
    response.json(await signInUser({ provider: 'google', ...body }));
  });

  router.post('/account/google', guards.user, readJsonBody, async (request, response) => {
    const body = parseInput(googleSignInRequestSchema, request.body);
    await linkGoogleAccount(dependencies, getSession(request).user, body);
    response.sendStatus(204);
  });

  router.post('/auth/apple', guards.anonymous, readJsonBody, async (request, response) => {
    const body = parseInput(appleSignInRequestSchema, request.body);
    response.json(await signInUser({ provider: 'apple', ...body }));
  });

  router.post('/auth/restore', guards.anonymous, readJsonBody, async (request, response) => {
    const proof = parseInput(signInProofSchema, request.body);
    response.json(await exchangeProofForSession(dependencies, proof, 'restore'));
  });

  router.post('/auth/sign-out', guards.portal, async (request, response) => {
    await deleteSession(pool, getSession(request).sessionToken);
    response.sendStatus(204);
  });

  return router;
}
