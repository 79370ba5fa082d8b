import type { Entity } from '@furrow/core';

import { findTable } from './entities/findTable';
import { flagTable } from './entities/flagTable';
import { huntTable } from './entities/huntTable';
import { overlayTable } from './entities/overlayTable';
import { permissionTable } from './entities/permissionTable';
import { preferencesTable } from './entities/preferencesTable';
import { siteTable } from './entities/siteTable';
import type { EntityTable } from './entityTable';

export const ENTITY_TABLES: { [E in Entity]: EntityTable<E> } = {
  preferences: preferencesTable,
  permission: permissionTable,
  site: siteTable,
  hunt: huntTable,
  find: findTable,
  flag: flagTable,
  overlay: overlayTable,
};

export const ENTITIES = Object.keys(ENTITY_TABLES) as Entity[];
