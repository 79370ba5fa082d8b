import { COLORS } from '@furrow/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { usePdfPreview } from '../../hooks/pdf/usePdfPreview';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAdapters } from '../../hooks/useServices';
import type { PdfDocument } from '../../utils/pdf/pdfDocument';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

interface PdfPreviewProps {
  title: string;
  document: PdfDocument;
  /** Says what the recipient will learn. */
  privacyNote?: string;
  /** The controls that select the document's content. */
  children?: ReactNode;
}

export function PdfPreview({
  title,
  document,
  privacyNote,
  children,
}: PdfPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { DocumentView } = useAdapters();
  const { photos, html, isSharing, sharePdf, reloadPhotos } = usePdfPreview(document);
  const { missingCount = 0, excessCount = 0 } = photos ?? {};
  const isLargeText = useIsLargeText();
  const note = privacyNote ? (
    <Text variant="footnote" className="text-center">
      {privacyNote}
    </Text>
  ) : null;
  const footer = (
    <>
      {!isLargeText && note}
      <Button
        icon="share-outline"
        label={t('pdf.preview.share')}
        isDisabled={!html}
        isLoading={isSharing}
        onPress={sharePdf}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <ScrollView
        alwaysBounceVertical={false}
        className="max-h-[50%] grow-0"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
        {isLargeText && note}
        {missingCount > 0 && (
          <Notice
            icon="cloud-offline-outline"
            message={t('pdf.preview.missingPhotos', { count: missingCount })}
            action={{ label: t('common.tryAgain'), onPress: reloadPhotos }}
          />
        )}
        {excessCount > 0 && (
          <Notice
            icon="images-outline"
            message={t('pdf.preview.excessPhotos', { count: excessCount })}
          />
        )}
      </ScrollView>
      <View className="mx-4 mb-3 mt-2 flex-1 overflow-hidden rounded-row bg-surface">
        {html ? (
          <DocumentView html={html} accessibilityLabel={t('pdf.preview.label')} />
        ) : (
          <View className="flex-1 items-center justify-center gap-3">
            <ActivityIndicator color={COLORS.accent} />
            <Text variant="label">{t('pdf.preview.loading')}</Text>
          </View>
        )}
      </View>
    </Screen>
  );
}
