import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFindForm } from '../../../hooks/finds/useFindForm';
import { useOriginSuggestion } from '../../../hooks/finds/useOriginSuggestion';
import { useRecord } from '../../../hooks/useRecords';
import type { DraftCommit } from '../../../services/finds/draftCommit';
import type { DraftEditor } from '../../../services/finds/draftEditor';
import { formatFindLabel } from '../../../utils/finds/findTitle';
import { ControlledTextField } from '../../form/ControlledTextField';
import { DiscardChangesDialog } from '../../form/DiscardChangesDialog';
import { ScrollScreen } from '../../layout/ScrollScreen';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { CategoryField } from './CategoryField';
import { DescriptionFields } from './DescriptionFields';
import { FindspotField } from './FindspotField';
import { MeasureField } from './MeasureField';
import { OriginField } from './OriginField';
import { PhotosField } from './PhotosField';
import { RecentFindChips } from './RecentFindChips';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { SuggestionNotice } from './SuggestionNotice';
import { TrashWeightField } from './TrashWeightField';

interface FindFormActions {
  findLabel: string;
  isSaving: boolean;
  /** Calls `onSaved` once the find is stored. The form displays validation and storage errors. */
  saveFind: (onSaved: (commit: DraftCommit) => void) => void;
  /** Discards the draft and calls `onLeave`, asking first if there is input. Going back does too. */
  leaveForm: (onLeave: () => void) => void;
  /** Discards the draft without asking. */
  discardDraft: () => Promise<void>;
}

export interface FindFormSlots {
  renderHeader: (actions: FindFormActions) => ReactNode;
  renderFooter: (actions: FindFormActions) => ReactNode;
  /** Displayed below the fields, except for trash. */
  renderSecondaryAction?: (actions: FindFormActions) => ReactNode;
  /** Displayed above the fields. */
  children?: ReactNode;
}

export function DraftForm({
  editor,
  renderHeader,
  renderFooter,
  renderSecondaryAction,
  children,
}: FindFormSlots & { editor: DraftEditor }): ReactElement {
  const { t } = useTranslation();
  const { control, draft, isSaving, saveFind, leaveForm, ...form } = useFindForm(editor);
  const { suggestion, applySuggestion, setOrigin } = useOriginSuggestion(editor);
  const editedFind = useRecord('find', draft.mode === 'edit' ? draft.findId : null);
  const { unitSystem, content } = draft;
  const { category } = content.fields;
  const findNumber = draft.mode === 'new' && category === 'trash' ? null : draft.findNumber;
  const findLabel = formatFindLabel({ ...draft, findNumber, category: category ?? 'other' });
  const actions = { findLabel, isSaving, saveFind, leaveForm, discardDraft: editor.discardDraft };
  const suggestionNotice = suggestion && (
    <SuggestionNotice draft={draft} suggestion={suggestion} onApply={applySuggestion} />
  );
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
        {draft.mode === 'edit' && !editedFind && !form.isClosed && (
          <Notice title={t('finds.form.deleted.title')} message={t('finds.form.deleted.message')} />
        )}
        {(draft.mode === 'new' || editedFind?.needsCompletion) && (
          <RecentFindChips onSelect={form.repeatFind} />
        )}
        <CategoryField control={control} />
        {category === 'trash' && <TrashWeightField control={control} unitSystem={unitSystem} />}
        <PhotosField editor={editor} />
        {suggestion?.kind !== 'trailPosition' && suggestionNotice}
        <DescriptionFields control={control} unitSystem={unitSystem} />
        <View>
          <OriginField draft={draft} onChange={setOrigin} />
          <FindspotField editor={editor} />
        </View>
        {suggestion?.kind === 'trailPosition' && suggestionNotice}
        <View className="flex-row gap-2">
          <ControlledTextField
            control={control}
            name="quantity"
            label={t('finds.form.labels.quantity')}
            placeholder={t('finds.form.placeholders.quantity')}
            inputMode="numeric"
            className="flex-1"
          />
          <View className="flex-1">
            {category !== 'trash' && (
              <MeasureField control={control} quantity="weight" unitSystem={unitSystem} />
            )}
          </View>
        </View>
        <ControlledTextField
          control={control}
          name="notes"
          label={t('finds.form.labels.notes')}
          placeholder={t('finds.form.placeholders.notes')}
          multiline
        />
        {category !== 'trash' && renderSecondaryAction?.(actions)}
      </ScrollScreen>
      <DiscardChangesDialog
        {...form.discardDialogProps}
        title={t(`finds.form.discard.${draft.mode}Title`)}
        message={t('finds.form.discard.message')}
      />
    </>
  );
}
