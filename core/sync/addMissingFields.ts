import {
  FIND_DEFAULTS,
  FLAG_DEFAULTS,
  HUNT_DEFAULTS,
  isEntity,
  PERMISSION_DEFAULTS,
  PREFERENCES_DEFAULTS,
  SITE_DEFAULTS,
  type Entity,
  type RawRecord,
} from '../records';
import { backdateFields } from './fieldTimes';

const DEFAULTS_BY_ENTITY: Record<Entity, object> = {
  find: FIND_DEFAULTS,
  flag: FLAG_DEFAULTS,
  hunt: HUNT_DEFAULTS,
  overlay: {},
  permission: PERMISSION_DEFAULTS,
  preferences: PREFERENCES_DEFAULTS,
  site: SITE_DEFAULTS,
};

/** Gives each optional field that `record` omits its default value, at the oldest time. */
export function addMissingFields(record: RawRecord): RawRecord {
  const { entity, payload } = record;
  if (!payload || !isEntity(entity)) return record;
  const defaults = DEFAULTS_BY_ENTITY[entity];
  const missingFields = Object.keys(defaults).filter((field) => !(field in payload));
  if (missingFields.length === 0) return record;
  return backdateFields({ ...record, payload: { ...defaults, ...payload } }, missingFields);
}
