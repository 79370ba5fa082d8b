import { API_LIMITS } from '@furrow/core';
import express, { Router, type Response } from 'express';
import { z } from 'zod';

import { getSession } from '../account/auth/authenticator';
import type { Dependencies } from '../dependencies';
import type { Guards } from '../http/guards';
import { parseInput } from '../http/parseInput';
import { EMPTY_ANSWER_FORM, parseAnswerForm } from './answerInput';
import { renderClosedPage, renderReceiptPage, renderRequestPage } from './page/permissionPages';
import { requestPermission } from './requestPermission';
import { findSignedPermission, readShareLink, recordAnswer } from './shareLinks';

const permissionParamsSchema = z.object({ id: z.uuid() });
const linkParamsSchema = z.object({ shareToken: z.string() });

export function createPermissionRoutes(dependencies: Dependencies, guards: Guards): Router {
  const { pool, clock } = dependencies;
  const router = Router();
  const readFormBody = express.urlencoded({ limit: API_LIMITS.jsonBodyBytes });

  async function sendLinkPage(response: Response, shareToken: string): Promise<void> {
    const link = await readShareLink(pool, shareToken, clock.getNowMs());
    if (link.state !== 'open') response.status(410).send(renderClosedPage(link));
    else response.send(renderRequestPage(link.record.payload, EMPTY_ANSWER_FORM));
  }

  router.post('/permissions/:id/request', guards.user, async (request, response) => {
    const { id } = parseInput(permissionParamsSchema, request.params);
    response.json(await requestPermission(dependencies, getSession(request).user.id, id));
  });

  // Mail scanners fetch every link, so this route must not write.
  router.get('/p/:shareToken', guards.anonymous, async (request, response) => {
    const { shareToken } = parseInput(linkParamsSchema, request.params);
    await sendLinkPage(response, shareToken);
  });

  router.post('/p/:shareToken', guards.anonymous, readFormBody, async (request, response) => {
    const { shareToken } = parseInput(linkParamsSchema, request.params);
    const link = await readShareLink(pool, shareToken, clock.getNowMs());
    const { form, signedAnswer } = parseAnswerForm(request.body);
    if (link.state === 'open') {
      if (!signedAnswer) {
        response.status(400).send(renderRequestPage(link.record.payload, form));
        return;
      }
      await recordAnswer(dependencies, link.userId, shareToken, signedAnswer);
    }

    // A double tap or a reload repeats this request. A redirect would lead to the closed link.
    const permission =
      signedAnswer && (await findSignedPermission(dependencies, shareToken, signedAnswer));
    if (permission) response.send(renderReceiptPage(permission));
    else await sendLinkPage(response, shareToken);
  });

  return router;
}
