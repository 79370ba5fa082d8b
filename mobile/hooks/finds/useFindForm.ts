import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { DraftCommit } from '../../services/finds/draftCommit';
import type { DraftEditor, DraftState } from '../../services/finds/draftEditor';
import { hasDraftChanges, shouldRestoreDraft } from '../../services/finds/findDraft';
import type { Findspot } from '../../services/finds/findspot';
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
  isPlacingPin: boolean;
  discardDialogProps: DiscardGuard['dialogProps'];
  leaveForm: DiscardGuard['leaveForm'];
  saveFind: (onSaved: SaveListener) => Promise<void>;
  openPinPlacement: () => void;
  closePinPlacement: () => void;
  confirmFindspot: (findspot: Findspot) => void;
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
  const { content, unitSystem } = state.draft;
  const [isRestored] = useState(() => shouldRestoreDraft(state.draft));
  const [isPlacingPin, setIsPlacingPin] = useState(false);
  const resolver = useMemo(() => zodResolver(createFindFormSchema(unitSystem)), [unitSystem]);
  const { control, formState, handleSubmit, subscribe } = useForm({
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

  useEffect(
    () => navigation.addListener('beforeRemove', () => discardUnchangedDraft(editor)),
    [editor, navigation],
  );

  function openPinPlacement(): void {
    Keyboard.dismiss();
    setIsPlacingPin(true);
  }

  async function saveValidFields(onSaved: SaveListener): Promise<void> {
    const { draft, isClosed } = editor.store.getState();
    // Save takes presses during the closing transition, when `isClosed` is true.
    if (isClosed) return;
    if (!draft.content.findspot) return openPinPlacement();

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
    isPlacingPin,
    discardDialogProps: guard.dialogProps,
    leaveForm(onLeave) {
      discardUnchangedDraft(editor);
      guard.leaveForm(onLeave);
    },
    saveFind,
    openPinPlacement,
    closePinPlacement: () => setIsPlacingPin(false),
    confirmFindspot(findspot) {
      void editor.setFindspot(findspot);
      setIsPlacingPin(false);
    },
  };
}
