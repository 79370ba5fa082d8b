import { useFocusEffect } from 'expo-router';

import { useServices } from '../useServices';

/** Runs foreground GPS for as long as the screen is focused. */
export function usePositionWatch(): void {
  useFocusEffect(useServices().locationService.watchPosition);
}
