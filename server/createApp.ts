import { PORTAL_PATH } from '@furrow/core';
import compression from 'compression';
import express, { type Express } from 'express';

import { createAccountRoutes } from './account/accountRoutes';
import { createAuthRoutes } from './account/auth/authRoutes';
import { createBillingRoutes } from './billing/billingRoutes';
import { createComplianceRoutes } from './compliance/complianceRoutes';
import { createContributionRoutes } from './contributions/contributionRoutes';
import type { Dependencies } from './dependencies';
import { createFeedbackRoutes } from './feedback/feedbackRoutes';
import { createHealthRoutes } from './health/healthRoutes';
import { handleError, handleUnknownRoute } from './http/errorHandlers';
import { createGuards } from './http/guards';
import { createSecurityHeaders } from './http/securityHeaders';
import { createRequestLogger } from './logging/logger';
import { createMediaRoutes } from './media/mediaRoutes';
import { createOverlayRoutes } from './overlays/overlayRoutes';
import { createPortalRoutes } from './overlays/portal/portalRoutes';
import { createAssetRoutes } from './pages/assetRoutes';
import { createPermissionRoutes } from './permissions/permissionRoutes';
import { createSyncRoutes } from './sync/syncRoutes';

/** Large text responses. None contains a token, which its compressed length could reveal. */
const COMPRESSED_PATHS = ['/sync/pull', '/sync/lookup', '/compliance', PORTAL_PATH];

export function createApp(dependencies: Dependencies): Express {
  const guards = createGuards(dependencies);
  const app = express();
  app.set('trust proxy', dependencies.trustedProxies);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  app.use(createSecurityHeaders());
  app.use(COMPRESSED_PATHS, compression());

  app.use(createHealthRoutes(dependencies));
  app.use(createAssetRoutes());
  app.use(createAuthRoutes(dependencies, guards));
  app.use(createAccountRoutes(dependencies, guards));
  app.use(createBillingRoutes(dependencies, guards));
  app.use(createFeedbackRoutes(dependencies, guards));
  app.use(createContributionRoutes(dependencies, guards));
  app.use(createSyncRoutes(dependencies, guards));
  app.use(createMediaRoutes(dependencies, guards));
  app.use(createOverlayRoutes(dependencies, guards));
  app.use(createPortalRoutes(dependencies, guards));
  app.use(createComplianceRoutes(dependencies, guards));
  app.use(createPermissionRoutes(dependencies, guards));

  app.use(handleUnknownRoute);
  app.use(handleError);
  return app;
}
