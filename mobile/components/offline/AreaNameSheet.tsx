import { RECORD_LIMITS, type OfflineRegion } from '@furrow/core';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAccount } from '../../hooks/useServices';
import { playHaptic } from '../../utils/haptics';
import { TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import type { ModalProps } from '../ui/ModalFrame';
import { Sheet } from '../ui/Sheet';

interface AreaNameSheetProps extends Pick<ModalProps, 'isVisible' | 'onClose'> {
  region: OfflineRegion;
  /** Fills the field until the user types, and names the area when the field is blank. */
  suggestedName: string;
}

export function AreaNameSheet({
  region,
  suggestedName,
  ...sheetProps
}: AreaNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { offlineAreaService } = useAccount();
  const [typedName, setTypedName] = useState<string | null>(null);
  const [isCreated, setIsCreated] = useState(false);
  const [createArea, isPending] = useAsyncAction('createOfflineArea', async () => {
    // The closing sheet still takes presses.
    if (isCreated) return;
    await offlineAreaService.createArea(typedName?.trim() || suggestedName, region);
    playHaptic('success');
    setIsCreated(true);
    sheetProps.onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('offline.picker.nameTitle')}
      onClosed={() => isCreated && router.dismissTo('/offline-areas')}
      footer={
        <Button
          icon="cloud-download-outline"
          label={t('offline.picker.download')}
          isLoading={isPending}
          onPress={createArea}
        />
      }
    >
      <TextField
        label={t('offline.picker.name')}
        hint={t('offline.picker.downloadHint')}
        value={typedName ?? suggestedName}
        placeholder={suggestedName}
        maxLength={RECORD_LIMITS.nameLength}
        autoCapitalize="words"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={setTypedName}
        onSubmitEditing={() => void createArea()}
      />
    </Sheet>
  );
}
