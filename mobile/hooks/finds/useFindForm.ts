import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { DraftCommit } from '../../services/finds/draftCommit';
import type { DraftEditor, DraftState } from '../../services/finds/draftEditor';
import { hasDraftChanges, shouldRestoreDraft } from '../../services/finds/findDraft';
import type { RecentFind } from '../../utils/finds/recentFinds';
import { playHaptic } from '../../utils/haptics';
import {
  createFindFormSchema,
  type FindFields,
  type ParsedFindFields,
} from '../../validation/findFields';
import { useAsyncAction } from '../useAsyncAction';
import { useDiscardGuard, type DiscardGuard } from '../useDiscardGuard';

export type FindFormControl = Control<FindFields, unknown, ParsedFindFields>;
type SaveListener = (commit: DraftCommit) => void;

interface FindFormState extends DraftState {
  control: FindFormControl;
  /** True when `draft` already had input on mount, after a relaunch or an undo. */
  isRestored: boolean;
  isSaving: boolean;
  hasCategoryError: boolean;
  discardDialogProps: DiscardGuard['dialogProps'];
  leaveForm: DiscardGuard['leaveForm'];
  saveFind: (onSaved: SaveListener) => Promise<void>;
  repeatFind: (find: RecentFind) => void;
}

function hasUnsavedInput({ draft, isClosed, pendingPhotoCount }: DraftState): boolean {
  return !isClosed && (hasDraftChanges(draft) || pendingPhotoCount > 0);
}

/** A draft without changes can still be stored, or own the files of removed photos. */
function discardUnchangedDraft(editor: DraftEditor): void {
  if (!hasUnsavedInput(editor.store.getState())) void editor.discardDraft();
}

export function useFindForm(editor: DraftEditor): FindFormState {
  const navigation = useNavigation();
  const state = useStore(editor.store);
  const guard = useDiscardGuard(hasUnsavedInput(state), { onDiscard: editor.discardDraft });
  const { content, decimalSeparator, unitSystem } = state.draft;
  const [isRestored] = useState(() => shouldRestoreDraft(state.draft));
  const resolver = useMemo(
    () => zodResolver(createFindFormSchema(unitSystem, decimalSeparator)),
    [decimalSeparator, unitSystem],
  );
  const { control, formState, getValues, handleSubmit, setValue, subscribe } = useForm({
    resolver,
    defaultValues: content.fields,
    mode: 'onTouched',
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void editor.updateFields(values),
      }),
    [editor, subscribe],
  );

  // Trash has its own weight, so that a preset never becomes the weight of another category.
  useEffect(() => {
    let wasTrash = getValues('category') === 'trash';
    let hiddenWeight = '';
    return subscribe({
      formState: { values: true },
      callback({ values: { category, weight } }) {
        if ((category === 'trash') === wasTrash) return;
        const nextWeight = hiddenWeight;
        wasTrash = !wasTrash;
        hiddenWeight = weight;
        setValue('weight', nextWeight, { shouldValidate: true });
      },
    });
  }, [getValues, setValue, subscribe]);

  useEffect(
    () => navigation.addListener('beforeRemove', () => discardUnchangedDraft(editor)),
    [editor, navigation],
  );

  async function saveValidFields(onSaved: SaveListener): Promise<void> {
    // Save takes presses during the closing transition, when `isClosed` is true.
    if (editor.store.getState().isClosed) return;

    const commit = await editor.saveDraft();
    Keyboard.dismiss();
    playHaptic('success');
    guard.disableGuard();
    onSaved(commit);
  }

  const [saveFind, isSaving] = useAsyncAction('saveFind', (onSaved: SaveListener) =>
    handleSubmit(
      () => saveValidFields(onSaved),
      () => playHaptic('error'),
    )(),
  );

  return {
    ...state,
    control,
    isRestored,
    isSaving,
    hasCategoryError: formState.errors.category !== undefined,
    discardDialogProps: guard.dialogProps,
    leaveForm(onLeave) {
      discardUnchangedDraft(editor);
      guard.leaveForm(onLeave);
    },
    saveFind,
    repeatFind({ category, title, material, estAge }) {
      const options = { shouldValidate: true };
      setValue('category', category, options);
      setValue('title', title, options);
      setValue('material', material, options);
      setValue('estAge', estAge ?? '', options);
    },
  };
}
