import { useRouter, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '../../hooks/useGoBack';
import { Button } from '../ui/Button';
import { MessageScreen } from './MessageScreen';
import { ScreenHeader } from './ScreenHeader';

interface NotFoundScreenProps {
  /** Selects the texts at `<feature>.notFound`. */
  feature: 'finds' | 'guidance' | 'hunts' | 'navigation' | 'permissions' | 'sites';
  /** The list that the button opens. Without one, the button goes back. */
  listHref?: Href;
}

export function NotFoundScreen({ feature, listHref }: NotFoundScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();

  return (
    <MessageScreen
      header={<ScreenHeader />}
      illustration="notFound"
      title={t(`${feature}.notFound.title`)}
      message={t(`${feature}.notFound.message`)}
    >
      <Button
        label={t(`${feature}.notFound.action`)}
        onPress={listHref ? () => router.dismissTo(listHref) : goBack}
      />
    </MessageScreen>
  );
}
