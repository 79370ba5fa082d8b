import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type Control, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { DraftCommit } from '../services/finds/draftCommit';
import type { DraftEditor, DraftState } from '../services/finds/draftEditor';
import { shouldRestoreDraft } from '../services/finds/findDraft';
import type { Findspot } from '../services/finds/findspot';
import { playHaptic } from '../utils/haptics';
import {
  createFindFormSchema,
  type FindFields,
  type ParsedFindFields,
} from '../validation/findFields';
import { useAsyncAction } from './useAsyncAction';
import { useToast } from './useToast';

export type FindFormControl = Control<FindFields, unknown, ParsedFindFields>;
type SaveListener = (commit: DraftCommit) => void;

interface FindFormState extends DraftState {
  control: FindFormControl;
  /** The form opened on earlier input, after a relaunch or an undo. */
  isRestored: boolean;
  isSaving: boolean;
  isPlacingPin: boolean;
  saveFind: (onSaved: SaveListener) => Promise<void>;
  openPinPlacement: () => void;
  closePinPlacement: () => void;
  confirmFindspot: (findspot: Findspot) => void;
}

export function useFindForm(editor: DraftEditor): FindFormState {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const state = useStore(editor.store);
  const { content, unitSystem } = state.draft;
  const [isRestored] = useState(() => shouldRestoreDraft(state.draft));
  const [isPlacingPin, setIsPlacingPin] = useState(false);
  const resolver = useMemo(() => zodResolver(createFindFormSchema(unitSystem)), [unitSystem]);
  const { control, handleSubmit, subscribe } = useForm({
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

  function openPinPlacement(): void {
    Keyboard.dismiss();
    setIsPlacingPin(true);
  }

  async function saveValidFields(onSaved: SaveListener): Promise<void> {
    const { draft, isClosed } = editor.store.getState();
    // The button stays on screen during the closing transition.
    if (isClosed) return;
    if (!draft.content.findspot) return openPinPlacement();

    const commit = await editor.saveDraft();
    Keyboard.dismiss();
    playHaptic('success');
    onSaved(commit);
  }

  function reportErrors(errors: FieldErrors<FindFields>): void {
    playHaptic('error');
    // An invalid text field takes the focus. The category grid cannot, and may be out of view.
    if (errors.category) showToast({ kind: 'error', message: t('findForm.errors.categoryToast') });
  }

  const [saveFind, isSaving] = useAsyncAction('saveFind', (onSaved: SaveListener) =>
    handleSubmit(() => saveValidFields(onSaved), reportErrors)(),
  );

  return {
    ...state,
    control,
    isRestored,
    isSaving,
    isPlacingPin,
    saveFind,
    openPinPlacement,
    closePinPlacement: () => setIsPlacingPin(false),
    confirmFindspot(findspot) {
      void editor.setFindspot(findspot);
      setIsPlacingPin(false);
    },
  };
}
