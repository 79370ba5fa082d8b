import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFindForm } from '../../../hooks/finds/useFindForm';
import type { DraftCommit } from '../../../services/finds/draftCommit';
import type { DraftEditor } from '../../../services/finds/draftEditor';
import { formatFindLabel } from '../../../utils/finds/findTitle';
import { ControlledTextField } from '../../form/ControlledTextField';
import { DiscardChangesDialog } from '../../form/DiscardChangesDialog';
import { ScrollScreen } from '../../layout/ScrollScreen';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { PinPlacementModal } from '../PinPlacementModal';
import { AgeHint } from './AgeHint';
import { CategoryField } from './CategoryField';
import { FindspotField } from './FindspotField';
import { MeasureField } from './MeasureField';
import { PhotosField } from './PhotosField';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { TrashWeightField } from './TrashWeightField';

interface FindFormActions {
  findLabel: string;
  isSaving: boolean;
  /** Calls `onSaved` once the find is stored. The form displays validation and storage errors. */
  saveFind: (onSaved: (commit: DraftCommit) => void) => void;
  /** Discards the draft and calls `onLeave`, asking first if there is input. Going back does too. */
  leaveForm: (onLeave: () => void) => void;
}

export interface FindFormSlots {
  renderHeader: (actions: FindFormActions) => ReactNode;
  renderFooter: (actions: FindFormActions) => ReactNode;
  /** Displayed above the fields. */
  children?: ReactNode;
}

export function DraftForm({
  editor,
  renderHeader,
  renderFooter,
  children,
}: FindFormSlots & { editor: DraftEditor }): ReactElement {
  const { t } = useTranslation();
  const { control, draft, isSaving, saveFind, leaveForm, ...form } = useFindForm(editor);
  const { huntId, unitSystem, content } = draft;
  const { category } = content.fields;
  const glyph = category ?? 'other';
  const findLabel = formatFindLabel({ ...draft, category: glyph });
  const actions = { findLabel, isSaving, saveFind, leaveForm };
  // `CategoryField` cannot take the focus and may be out of view, so the footer repeats its error.
  const footer = (
    <>
      {form.hasCategoryError && (
        <Text role="alert" variant="label" className="text-center text-error">
          {t('finds.form.errors.categoryReminder')}
        </Text>
      )}
      {renderFooter(actions)}
    </>
  );

  return (
    <>
      <ScrollScreen
        glowTone={category ?? undefined}
        header={renderHeader(actions)}
        footer={footer}
        contentClassName="gap-3"
      >
        {children}
        {form.isRestored && <RestoredDraftNotice draft={draft} />}
        {form.hasWriteFailed && (
          <Notice tone="error" icon="alert-circle-outline" message={t('finds.form.writeFailed')} />
        )}
        <CategoryField control={control} />
        {category === 'trash' && <TrashWeightField control={control} unitSystem={unitSystem} />}
        <PhotosField editor={editor} />
        <ControlledTextField
          control={control}
          name="title"
          label={t('finds.form.labels.title')}
          placeholder={t('finds.form.placeholders.title')}
          returnKeyType="done"
        />
        <View className="flex-row gap-2">
          <ControlledTextField
            control={control}
            name="estAge"
            label={t('finds.form.labels.estAge')}
            placeholder={t('finds.form.placeholders.estAge')}
            returnKeyType="done"
            className="flex-[7]"
          />
          <View className="flex-[5]">
            <MeasureField control={control} quantity="depth" unitSystem={unitSystem} />
          </View>
        </View>
        <AgeHint text={content.fields.estAge} />
        <FindspotField
          findspot={content.findspot}
          glyph={glyph}
          huntId={huntId}
          isWaitingForFix={form.isWaitingForFix}
          onPress={form.openPinPlacement}
        />
        <ControlledTextField
          control={control}
          name="notes"
          label={t('finds.form.labels.notes')}
          placeholder={t('finds.form.placeholders.notes')}
          multiline
        />
        {category !== 'trash' && (
          <MeasureField control={control} quantity="weight" unitSystem={unitSystem} />
        )}
      </ScrollScreen>
      <PinPlacementModal
        isVisible={form.isPlacingPin}
        glyph={glyph}
        initialFindspot={content.findspot}
        huntId={huntId}
        onConfirm={form.confirmFindspot}
        onClose={form.closePinPlacement}
      />
      <DiscardChangesDialog
        {...form.discardDialogProps}
        title={t(`finds.form.discard.${draft.mode}Title`)}
        message={t('finds.form.discard.message')}
      />
    </>
  );
}
