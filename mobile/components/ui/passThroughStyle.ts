import { StyleSheet } from 'react-native';

/** For a container whose children take touches while its empty area passes them through. */
export const { passThroughStyle } = StyleSheet.create({
  passThroughStyle: { pointerEvents: 'box-none' as const },
});
