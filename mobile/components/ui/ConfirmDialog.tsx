import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useSafeBottomInset } from '../../hooks/useBottomInset';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Button } from './Button';
import { Glow } from './Glow';
import { Icon, type IconName } from './Icon';
import { ModalFrame, type ModalProps } from './ModalFrame';
import { ModalBody } from './ModalToastArea';
import { Text } from './Text';

interface ConfirmDialogProps extends ModalProps {
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** A third button, between confirming and canceling. */
  alternative?: { label: string; onPress: () => void };
  isDestructive?: boolean;
  /** Shows a spinner. */
  isPending?: boolean;
  /** Defaults to true, except while `isPending`. */
  canCancel?: boolean;
}

export function ConfirmDialog({
  message,
  icon,
  confirmLabel,
  cancelLabel,
  onConfirm,
  alternative,
  onClose,
  isDestructive = false,
  isPending = false,
  canCancel = !isPending,
  children,
  ...modalProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const marginBottom = useSafeBottomInset();
  const isLargeText = useIsLargeText();
  // With large text, fixed buttons would leave no height for `children` above the keyboard.
  const areButtonsInScroll = isLargeText && Boolean(children);
  const tone = isDestructive ? 'error' : 'accent';

  function handleClose(): void {
    if (canCancel) onClose();
  }

  function handleAction(action: () => void): void {
    // The button stays on screen while the dialog fades out.
    if (modalProps.isVisible) action();
  }

  const buttons = (
    <View className="gap-2">
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isPending}
        onPress={() => handleAction(onConfirm)}
      />
      {alternative && (
        <Button
          label={alternative.label}
          variant="secondary"
          isDisabled={isPending}
          onPress={() => handleAction(alternative.onPress)}
        />
      )}
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant={alternative ? 'text' : 'secondary'}
        isDisabled={!canCancel}
        onPress={handleClose}
      />
    </View>
  );

  return (
    <ModalFrame {...modalProps} onClose={handleClose} placement="center">
      <View
        className="w-[90%] max-w-[340px] shrink self-center overflow-hidden rounded-dialog border border-hairline bg-sheet"
        style={{ marginBottom }}
      >
        {icon && (
          <View className="absolute left-0 right-0 top-0 h-36">
            <Glow tone={tone} edge="top" peakOpacity={0.28} />
          </View>
        )}
        <ModalBody>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            className="grow-0"
            contentContainerClassName={isLargeText ? 'gap-4 px-4 pt-5' : 'gap-4 px-6 pt-8'}
          >
            <View className="items-center gap-2">
              {icon && <Icon name={icon} size={32} color={tone} />}
              <Text role="heading" variant="heading" className="max-w-full text-center">
                {modalProps.title}
              </Text>
              {message ? (
                <Text variant="footnote" className="max-w-full text-center">
                  {message}
                </Text>
              ) : null}
            </View>
            {children}
            {areButtonsInScroll && <View className="pb-5">{buttons}</View>}
          </ScrollView>
        </ModalBody>
        {!areButtonsInScroll && (
          <View className={isLargeText ? 'px-4 pb-5 pt-4' : 'p-6'}>{buttons}</View>
        )}
      </View>
    </ModalFrame>
  );
}
