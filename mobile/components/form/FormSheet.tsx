import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Button } from '../ui/Button';
import type { ModalProps } from '../ui/ModalFrame';
import { Sheet } from '../ui/Sheet';
import { DiscardChangesDialog } from './DiscardChangesDialog';

interface FormSheetProps extends ModalProps {
  subtitle?: string;
  /** While true, `onClose` is called only after a confirmation. */
  isDirty: boolean;
  isSaving: boolean;
  /** Defaults to "Save". */
  saveLabel?: string;
  onSave: () => void;
}

export function FormSheet({
  isDirty,
  isSaving,
  saveLabel,
  onSave,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { leaveForm, dialogProps } = useDiscardGuard(isDirty, { isModal: true });

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button label={saveLabel ?? t('common.save')} isLoading={isSaving} onPress={onSave} />
      }
      onClose={() => leaveForm(onClose)}
    >
      {children}
      <DiscardChangesDialog {...dialogProps} />
    </Sheet>
  );
}
