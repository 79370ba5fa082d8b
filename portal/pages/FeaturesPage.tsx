import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { SignInForm } from '../components/auth/SignInForm';
import { ProOverview } from '../components/pro/ProOverview';
import { getButtonClasses } from '../components/ui/Button';
import { useSessionStore } from '../store/sessionStore';

export function FeaturesPage(): ReactElement {
  const { t } = useTranslation();
  const { session } = useSessionStore();

  return (
    <ProOverview>
      {session ? (
        <Link to="/" className={getButtonClasses()}>
          {t('landing.openOverlays')}
        </Link>
      ) : (
        <SignInForm />
      )}
    </ProOverview>
  );
}
