import type { Dependencies } from '@furrow/server/dependencies';
import { ApiError } from '@furrow/server/http/apiError';
import { handleError } from '@furrow/server/http/errorHandlers';
import { parseInput, readJsonBody } from '@furrow/server/http/parseInput';
import { createRequestLogger } from '@furrow/server/logging/logger';
import { Router, text } from 'express';

import { drawSampleOldMap } from '../sampleData/sampleOldMap';
import {
  mailQuerySchema,
  proStateRequestSchema,
  SAMPLE_OLD_MAP_PATH,
  testLoginRequestSchema,
} from './devApi';
import type { FakeAppleIssuer } from './FakeAppleIssuer';
import type { FakeGoogleIssuer } from './FakeGoogleIssuer';
import type { MailInbox } from './mailInbox';
import { printPdf } from './printPdf';
import { createSampleSeeder } from './sampleSeeder';
import { setProState } from './setProState';
import type { FakeAppStore } from './stores/FakeAppStore';
import { createTestSession } from './testLogin';

/** The stand-ins for the services that the server calls. */
export interface ServerFakes {
  inbox: MailInbox;
  google: FakeGoogleIssuer;
  apple: FakeAppleIssuer;
  appStore: FakeAppStore;
}

export function createDevRoutes(
  dependencies: Dependencies,
  { inbox, google, apple, appStore }: ServerFakes,
): Router {
  const seedSampleData = createSampleSeeder(dependencies);
  const router = Router();
  router.use(createRequestLogger(dependencies.logger), readJsonBody);

  router.post('/sessions', async (request, response) => {
    const { email, hasSampleData } = parseInput(testLoginRequestSchema, request.body ?? {});
    const session = await createTestSession(dependencies, email);
    if (hasSampleData) await seedSampleData(session.user);
    if (hasSampleData && !session.user.proExpiresAt) {
      session.user = await setProState(dependencies, session.user.id, 'active');
    }
    response.json(session);
  });

  router.post('/pro-state', async (request, response) => {
    const { userId, proState } = parseInput(proStateRequestSchema, request.body);
    response.json(await setProState(dependencies, userId, proState));
  });

  router.get(SAMPLE_OLD_MAP_PATH, async (_request, response) => {
    response.attachment('Tithe map 1841.jpg').send(await drawSampleOldMap());
  });

  router.post('/pdf', text({ limit: '100mb' }), async (request, response) => {
    response.type('pdf').send(await printPdf(String(request.body)));
  });

  router.get('/mail', (request, response) => {
    response.json(inbox.listMail(parseInput(mailQuerySchema, request.query).to));
  });

  router.get('/mail/:id', (request, response) => {
    const mail = inbox.listMail().find(({ id }) => String(id) === request.params.id);
    if (!mail) throw new ApiError('not_found', `No mail has the id ${request.params.id}`);
    response.send(mail.html);
  });

  router.use('/google', google.createRoutes());
  router.use('/apple', apple.createRoutes());
  router.use('/app-store', appStore.createRoutes());
  router.use(handleError);
  return router;
}
