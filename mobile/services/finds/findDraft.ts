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
import type { FindDetails, FindInput } from './findService';

/** The form field from which each field of a find is parsed. */
const FORM_FIELD_NAMES: Record<keyof ParsedFindFields, keyof FindFields> = {
  category: 'category',
  title: 'title',
  estAge: 'estAge',
  depthCm: 'depth',
  weightKg: 'weight',
  notes: 'notes',
};

const draftContentSchema = z.object({
  /** A field that was added to the form after the draft was stored is empty. */
  fields: findFieldsSchema.partial().transform((fields) => ({ ...EMPTY_FIND_FIELDS, ...fields })),
  photoKeys: z.array(photoKeySchema),
  findspot: positionSchema.extend({ accuracyM: findPayloadSchema.shape.accuracyM }).nullable(),
});
export type DraftContent = z.infer<typeof draftContentSchema>;

export const findDraftSchema = z.object({
  ...findPayloadSchema.pick({
    findNumber: true,
    findNumberSuffix: true,
    huntId: true,
    createdAt: true,
  }).shape,
  mode: z.enum(['new', 'edit']),
  /** Chosen before the find exists, so that saving one draft twice cannot create two finds. */
  findId: z.uuid(),
  /** The flag that the find closes. */
  flagId: z.uuid().nullable(),
  /** The units of the typed depth and weight. */
  unitSystem: z.enum(UNIT_SYSTEMS),
  initialContent: draftContentSchema,
  content: draftContentSchema,
  /** Every file that this draft created, including those since removed from `content`. */
  importedPhotoKeys: z.array(photoKeySchema),
  /** The system can kill the app while either of these is open. */
  openPhotoSource: z.enum(['camera', 'gallery']).nullable(),
});
export type FindDraft = z.infer<typeof findDraftSchema>;

export function hasDraftChanges({ content, initialContent }: FindDraft): boolean {
  return (
    !shallow(content.fields, initialContent.fields) ||
    !shallow(content.photoKeys, initialContent.photoKeys) ||
    !shallow(content.findspot, initialContent.findspot)
  );
}

/** An untouched form is not restored: the next find would inherit its position and time. */
export function shouldRestoreDraft(draft: FindDraft): boolean {
  return hasDraftChanges(draft) || draft.openPhotoSource !== null;
}

/** Throws when a field is invalid or the findspot is missing. */
export function buildNewFind(draft: FindDraft): FindInput {
  const { findId, findNumber, huntId, createdAt, unitSystem, content } = draft;
  if (!content.findspot) throw new Error(`Cannot save find ${findId}: findspot is null`);
  return {
    ...createFindFormSchema(unitSystem).parse(content.fields),
    ...content.findspot,
    photoKeys: content.photoKeys,
    id: findId,
    findNumber,
    huntId,
    createdAt,
    source: 'phone',
    needsCompletion: false,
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
export function buildFindChanges(draft: FindDraft, find: Find): Partial<FindDetails> {
  const { fields, findspot } = draft.content;
  const { fields: initialFields, findspot: initialFindspot } = draft.initialContent;
  const parsedFields = createFindFormSchema(draft.unitSystem).parse(fields);
  const changedNames = Object.entries(FORM_FIELD_NAMES)
    .filter(([, formName]) => fields[formName] !== initialFields[formName])
    .map(([name]) => name);
  const changedEntries = Object.entries(parsedFields).filter(([name]) =>
    changedNames.includes(name),
  );
  return {
    ...Object.fromEntries(changedEntries),
    ...(!shallow(findspot, initialFindspot) && findspot),
    photoKeys: mergePhotoKeys(draft, find),
  };
}
