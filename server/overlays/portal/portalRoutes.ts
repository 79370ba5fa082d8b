import { createRequire } from 'node:module';
import { join } from 'node:path';

import { magicLinkRequestSchema, PORTAL_PATH } from '@furrow/core';
import express, { Router, type RequestHandler } from 'express';
import helmet from 'helmet';

import { getSession } from '../../account/auth/authenticator';
import { sendMagicLink } from '../../account/auth/magicLinks';
import { requireProAccess } from '../../billing/requireProAccess';
import type { Dependencies } from '../../dependencies';
import { getClientAddress } from '../../http/clientAddress';
import { handleUnknownRoute } from '../../http/errorHandlers';
import type { Guards } from '../../http/guards';
import { parseInput, readJsonBody } from '../../http/parseInput';
import { listPortalSites } from './portalSites';

const MANIFEST_PATH = createRequire(import.meta.url).resolve('@furrow/portal/package.json');
const BUILD_DIRECTORY = join(MANIFEST_PATH, '../dist');

function createPageHeaders(mapOrigins: readonly string[]): RequestHandler[] {
  return [
    helmet.contentSecurityPolicy({
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        workerSrc: ["'self'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        // Images need the session token, so the page fetches them and displays object URLs.
        imgSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', ...mapOrigins],
        formAction: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    }),
    // Mapbox checks a token's URL restriction against the referrer.
    helmet.referrerPolicy({ policy: 'strict-origin' }),
  ];
}

export function createPortalRoutes(dependencies: Dependencies, guards: Guards): Router {
  const { pool, portalMap } = dependencies;
  const router = Router();

  router.post(
    `${PORTAL_PATH}/api/magic`,
    guards.anonymous,
    readJsonBody,
    async (request, response) => {
      const { email } = parseInput(magicLinkRequestSchema, request.body);
      await sendMagicLink(dependencies, { email, audience: 'portal' }, getClientAddress(request));
      response.sendStatus(204);
    },
  );

  router.get(`${PORTAL_PATH}/api/map-style`, guards.portal, (request, response) => {
    requireProAccess(getSession(request).user);
    response.json(portalMap.buildStyle());
  });

  router.get(`${PORTAL_PATH}/api/sites`, guards.portal, async (request, response) => {
    const { user } = getSession(request);
    requireProAccess(user);
    response.json({ sites: await listPortalSites(pool, user.id) });
  });

  router.use(`${PORTAL_PATH}/api`, handleUnknownRoute);

  // Vite puts a hash of its contents in the name of each asset.
  router.use(
    `${PORTAL_PATH}/assets`,
    express.static(join(BUILD_DIRECTORY, 'assets'), {
      setHeaders: (response) =>
        response.set('Cache-Control', 'public, max-age=31536000, immutable'),
    }),
    handleUnknownRoute,
  );

  router.get(
    `${PORTAL_PATH}{/*route}`,
    ...createPageHeaders(portalMap.origins),
    (_request, response) => {
      response.sendFile('index.html', { root: BUILD_DIRECTORY });
    },
  );

  return router;
}
