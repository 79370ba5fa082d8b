import {
  areValuesEqual,
  overlayInputSchema,
  RECORD_LIMITS,
  type Overlay,
  type OverlayInput,
} from '@furrow/core';
import { useMutation } from '@tanstack/react-query';
import type { SyntheticEvent } from 'react';
import { useForm, useWatch, type UseFormRegisterReturn } from 'react-hook-form';

import type { EditorResources } from '../api/editorApi';
import { createOverlay, updateOverlay } from '../api/overlayApi';
import { getInitialBounds } from '../geometry/placement';
import { i18n } from '../i18n/i18n';
import { showToast } from '../store/toastStore';
import { usePlacement, type Placement } from './usePlacement';

const DEFAULT_OPACITY = 0.7;

/** An overlay that was never saved has no `bounds` or `opacity`. */
export type OverlayDraft = Pick<Overlay, 'id' | 'imageKey' | 'name'> & Partial<Overlay>;

export interface OverlayForm {
  nameField: UseFormRegisterReturn;
  nameError: string | undefined;
  opacityField: UseFormRegisterReturn;
  opacity: number;
  placement: Placement;
  isTooWide: boolean;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  saveError: Error | null;
  submitForm: (event: SyntheticEvent) => void;
}

function getNameError(name: string): string | undefined {
  const issue = overlayInputSchema.shape.name.safeParse(name).error?.issues[0];
  if (!issue) return undefined;
  return i18n.t(
    issue.code === 'too_big' ? 'editor.nameTooLong' : 'editor.nameMissing',
    RECORD_LIMITS,
  );
}

/** Omits the fields that equal those of `draft`, which another editor may have changed since. */
function saveOverlay(draft: OverlayDraft, input: OverlayInput): Promise<void> {
  if (!draft.bounds) return createOverlay(draft.id, input);
  const { name, opacity, bounds } = input;
  return updateOverlay(draft.id, {
    ...(name !== draft.name && { name }),
    ...(opacity !== draft.opacity && { opacity }),
    ...(!areValuesEqual(bounds, draft.bounds) && { bounds }),
  });
}

export function useOverlayForm(
  draft: OverlayDraft,
  { image, mapStyle, sites }: EditorResources,
): OverlayForm {
  const { imageKey, name, opacity = DEFAULT_OPACITY } = draft;
  const { control, register, handleSubmit, formState } = useForm({
    defaultValues: { name, opacity },
  });
  const placement = usePlacement(
    draft.bounds ?? getInitialBounds(sites, mapStyle.center, image.width / image.height),
  );
  const { bounds } = placement;
  const saving = useMutation({
    mutationFn: (input: OverlayInput) => saveOverlay(draft, input),
    onSuccess: () => showToast(i18n.t('editor.saved')),
  });

  return {
    nameField: register('name', { validate: getNameError }),
    nameError: formState.errors.name?.message,
    opacityField: register('opacity', { valueAsNumber: true }),
    opacity: useWatch({ control, name: 'opacity' }),
    placement,
    // `placement` keeps every other rule of the bounds.
    isTooWide: !overlayInputSchema.shape.bounds.safeParse(bounds).success,
    hasUnsavedChanges: formState.isDirty || placement.hasMoved || !draft.bounds,
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
    saveError: saving.error,
    submitForm: handleSubmit((fields) => saving.mutate({ ...fields, imageKey, bounds })),
  };
}
