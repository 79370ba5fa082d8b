import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { extname } from 'node:path';

import { MS_PER_SECOND, MS_PER_WEEK } from '@furrow/core';
import { Router } from 'express';

import {
  PERMISSION_STYLESHEET,
  PERMISSION_STYLESHEET_PATH,
} from '../permissions/page/permissionStylesheet';
import { renderLogo } from './logo';
import { FONTS, STYLESHEET, STYLESHEET_PATH } from './stylesheet';

const CACHE_LIFETIME_SECONDS = MS_PER_WEEK / MS_PER_SECOND;

export function createAssetRoutes(): Router {
  const router = Router();
  const { resolve: resolveModule } = createRequire(import.meta.url);

  function serveAsset(urlPath: string, content: string | Buffer): void {
    router.get(urlPath, (_request, response) => {
      response.set('Cache-Control', `public, max-age=${CACHE_LIFETIME_SECONDS}`);
      response.type(extname(urlPath)).send(content);
    });
  }

  serveAsset(STYLESHEET_PATH, STYLESHEET);
  serveAsset(PERMISSION_STYLESHEET_PATH, PERMISSION_STYLESHEET);
  serveAsset('/assets/logo.svg', renderLogo(32).toString());
  for (const { urlPath, modulePath } of FONTS) {
    serveAsset(urlPath, readFileSync(resolveModule(modulePath)));
  }
  return router;
}
