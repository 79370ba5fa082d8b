import Ionicons from '@expo/vector-icons/Ionicons';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { InterTight_700Bold } from '@expo-google-fonts/inter-tight/700Bold';
import { useFonts } from 'expo-font';

/** True once loading has ended. After a failure the system font is used. */
export function useWearFonts(): boolean {
  const [isLoaded, error] = useFonts({
    DMSans_500Medium,
    DMSans_700Bold,
    InterTight_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
