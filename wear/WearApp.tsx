import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ScaledDisplay } from './components/ui/ScaledDisplay';
import { WearScreen } from './components/WearScreen';
import { useWearFonts } from './hooks/useWearFonts';
import { WearServicesContext } from './hooks/useWearServices';
import { wearI18n } from './i18n/i18n';
import type { WearServices } from './services/createWearServices';

export function WearApp({ services }: { services: WearServices }): ReactElement {
  const areFontsSettled = useWearFonts();

  // Android can keep the JavaScript runtime after Exit, so the services follow the activity's view.
  useEffect(() => {
    services.startServices();
    return services.stopServices;
  }, [services]);

  return (
    <I18nextProvider i18n={wearI18n}>
      <WearServicesContext value={services}>
        <ScaledDisplay>{areFontsSettled && <WearScreen />}</ScaledDisplay>
      </WearServicesContext>
    </I18nextProvider>
  );
}
