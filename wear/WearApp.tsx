import Ionicons from '@expo/vector-icons/Ionicons';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { InterTight_700Bold } from '@expo-google-fonts/inter-tight/700Bold';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ScaledDisplay } from './components/ui/ScaledDisplay';
import { WearScreen } from './components/WearScreen';
import { WearServicesContext } from './hooks/useWearServices';
import { wearI18n } from './i18n/i18n';
import type { WearServices } from './services/createWearServices';

const FONTS = { DMSans_500Medium, DMSans_700Bold, InterTight_700Bold, ...Ionicons.font };

export function WearApp({ services }: { services: WearServices }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a `fontError` the system font is used.
  const canRender = areFontsLoaded || fontError !== null;

  return (
    <I18nextProvider i18n={wearI18n}>
      <WearServicesContext value={services}>
        <ScaledDisplay>{canRender && <WearScreen />}</ScaledDisplay>
      </WearServicesContext>
    </I18nextProvider>
  );
}
