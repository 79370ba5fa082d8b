// Each weight is imported by its own path, because a package's index bundles all of its fonts.
import Ionicons from '@expo/vector-icons/Ionicons';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { InterTight_700Bold } from '@expo-google-fonts/inter-tight/700Bold';
import { FONT_FAMILIES } from '@furrow/theme';
import { useFonts } from 'expo-font';

/** Returns true once loading has ended. After a failure the app runs with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.display]: InterTight_700Bold,
    [FONT_FAMILIES.regular]: DMSans_400Regular,
    [FONT_FAMILIES.medium]: DMSans_500Medium,
    [FONT_FAMILIES.bold]: DMSans_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
