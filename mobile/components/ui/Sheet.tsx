import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useSafeBottomInset } from '../../hooks/useBottomInset';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { IconButton } from './IconButton';
import { ModalFrame, type ModalProps } from './ModalFrame';
import { ModalBody } from './ModalToastArea';
import { Text } from './Text';

interface SheetProps extends ModalProps {
  subtitle?: string;
  /** Buttons that stay visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content is a virtualized list, which scrolls by itself. */
  isScrollable?: boolean;
}

export function Sheet({
  subtitle,
  footer,
  isScrollable = true,
  children,
  ...modalProps
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeBottomInset();
  // With large text, a fixed header and footer would leave no height for the content.
  const isHeaderInScroll = useIsLargeText() && isScrollable;

  const header = (
    <View className="flex-row items-start gap-2 pb-1 pl-4 pr-2 pt-3">
      <View className="flex-1 py-[9px]">
        <Text role="heading" variant="title" numberOfLines={isHeaderInScroll ? undefined : 2}>
          {modalProps.title}
        </Text>
        {subtitle ? <Text variant="footnote">{subtitle}</Text> : null}
      </View>
      <IconButton
        icon="close"
        iconSize={24}
        label={t('common.close')}
        onPress={modalProps.onClose}
      />
    </View>
  );

  return (
    <ModalFrame {...modalProps} placement="bottom">
      <View
        className="-mx-px shrink overflow-hidden rounded-t-card border border-b-0 border-hairline bg-sheet"
        style={{ paddingBottom }}
      >
        {!isHeaderInScroll && header}
        <ModalBody>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              className="grow-0"
            >
              {isHeaderInScroll && header}
              <View className="gap-4 px-4 py-1">{children}</View>
            </ScrollView>
          ) : (
            <View className="shrink gap-4 px-4 py-1">{children}</View>
          )}
        </ModalBody>
        {footer ? <View className="gap-2 px-4 pb-1 pt-4">{footer}</View> : null}
      </View>
    </ModalFrame>
  );
}
