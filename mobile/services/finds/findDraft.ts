import {
  findPayloadSchema,
  photoKeySchema,
  positionSchema,
  UNIT_SYSTEMS,
  type Find,
} from '@furrow/core';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';

import {
  createFindFormSchema,
  EMPTY_FIND_FIELDS,
  findFieldsSchema,
  type FindFields,
  type ParsedFindFields,
} from '../../validation/findFields';
import type { FindChanges, FindInput } from './findService';

/** The form field from which each field of a find is parsed. */
const FORM_FIELD_NAMES: Record<keyof ParsedFindFields, keyof FindFields> = {
  category: 'category',
  title: 'title',
  material: 'material',
  quantity: 'quantity',
  estAge: 'estAge',
  depthCm: 'depth',
  weightKg: 'weight',
  detectorReading: 'detectorReading',
  notes: 'notes',
};

const NO_POSITION = { lat: null, lon: null, accuracyM: null };

const originSchema = findPayloadSchema.pick({ createdAt: true, huntId: true, siteId: true });
export type FindOrigin = z.infer<typeof originSchema>;

const draftContentSchema = z.object({
  /** A field that was added to the form after the draft was stored is empty. */
  fields: findFieldsSchema.partial().transform((fields) => ({ ...EMPTY_FIND_FIELDS, ...fields })),
  photoKeys: z.array(photoKeySchema),
  findspot: positionSchema.extend({ accuracyM: findPayloadSchema.shape.accuracyM }).nullable(),
  /** The user's corrections to the draft's `createdAt`, `huntId` and `siteId`. */
  originChanges: originSchema.partial().default({}),
});
export type DraftContent = z.infer<typeof draftContentSchema>;

/** The defaults are for drafts of format 1. */
export const findDraftSchema = z.object({
  ...findPayloadSchema.pick({ findNumber: true, findNumberSuffix: true }).shape,
  ...originSchema.shape,
  siteId: z.uuid().nullable().default(null),
  groupId: z.uuid().nullable().default(null),
  mode: z.enum(['new', 'edit']),
  /** Chosen before the find exists, so that saving one draft twice cannot create two finds. */
  findId: z.uuid(),
  /**
   * A second id of the same find, because a tombstone is final. An edit is saved under it when
   * `findId` has been deleted. In the draft of an undone save, it is the id of the deleted find.
   */
  alternateFindId: z.uuid(),
  /** The flag that the find closes. */
  flagId: z.uuid().nullable(),
  /** The units and the separator of the typed depth and weight. */
  unitSystem: z.enum(UNIT_SYSTEMS),
  decimalSeparator: z.string().nullable().default(null),
  initialContent: draftContentSchema,
  content: draftContentSchema,
  /** Every file that this draft created, including those since removed from `content`. */
  importedPhotoKeys: z.array(photoKeySchema),
  /** The system can kill the app while either of these is open. */
  openPhotoSource: z.enum(['camera', 'gallery']).nullable(),
});
export type FindDraft = z.infer<typeof findDraftSchema>;

export function getDraftOrigin({ createdAt, huntId, siteId, content }: FindDraft): FindOrigin {
  return { createdAt, huntId, siteId, ...content.originChanges };
}

export function hasDraftChanges({ content, initialContent }: FindDraft): boolean {
  return (
    !shallow(content.fields, initialContent.fields) ||
    !shallow(content.photoKeys, initialContent.photoKeys) ||
    !shallow(content.findspot, initialContent.findspot) ||
    !shallow(content.originChanges, initialContent.originChanges)
  );
}

/** An untouched form is not restored: the next find would inherit its position and time. */
export function shouldRestoreDraft(draft: FindDraft): boolean {
  return hasDraftChanges(draft) || draft.openPhotoSource !== null;
}

function parseDraftFields({ content, decimalSeparator, unitSystem }: FindDraft): ParsedFindFields {
  return createFindFormSchema(unitSystem, decimalSeparator).parse(content.fields);
}

/** Throws when a field is invalid. */
export function buildNewFind(draft: FindDraft): FindInput {
  const { content, groupId, importedPhotoKeys } = draft;
  return {
    ...parseDraftFields(draft),
    ...getDraftOrigin(draft),
    ...content.findspot,
    id: draft.mode === 'new' ? draft.findId : draft.alternateFindId,
    // The photos of a deleted find are erased with it.
    photoKeys: content.photoKeys.filter((photoKey) => importedPhotoKeys.includes(photoKey)),
    groupId,
    source: 'phone',
  };
}

function mergePhotoKeys({ content, initialContent }: FindDraft, find: Find): string[] {
  const removedKeys = initialContent.photoKeys.filter((key) => !content.photoKeys.includes(key));
  const addedKeys = content.photoKeys.filter((key) => !initialContent.photoKeys.includes(key));
  const keptKeys = find.photoKeys.filter((key) => !removedKeys.includes(key));
  return [...new Set([...keptKeys, ...addedKeys])];
}

/**
 * Holds only what the user changed. An untouched field thus keeps its unrounded value, and any
 * value that sync has delivered since the form opened.
 */
export function buildFindChanges(draft: FindDraft, find: Find): FindChanges {
  const { fields, findspot, originChanges } = draft.content;
  const { fields: initialFields, findspot: initialFindspot } = draft.initialContent;
  const changedNames = Object.entries(FORM_FIELD_NAMES)
    .filter(([, formName]) => fields[formName] !== initialFields[formName])
    .map(([name]) => name);
  const changedEntries = Object.entries(parseDraftFields(draft)).filter(([name]) =>
    changedNames.includes(name),
  );
  return {
    ...Object.fromEntries(changedEntries),
    ...(!shallow(findspot, initialFindspot) && (findspot ?? NO_POSITION)),
    ...originChanges,
    photoKeys: mergePhotoKeys(draft, find),
  };
}
