import { COLORS, FONT_FAMILIES } from '@furrow/theme';
import { DISPLAY_BLACK } from '@furrow/wear/constants/colors';
import { WearApp } from '@furrow/wear/WearApp';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { FakeWatch } from './FakeWatch';
import { BODY_HEIGHT_RATIO, BODY_WIDTH_RATIO, WatchBody } from './WatchBody';

interface WatchFrameProps {
  watch: FakeWatch;
  /** Of the display, in dp. Wear OS watches range from 192 to about 240. */
  diameter: number;
  isAppInstalled?: boolean;
}

/** While the app is not running, it offers to launch it. */
function InstalledApp({ watch }: { watch: FakeWatch }): ReactElement {
  const { processId, services } = useStore(watch.processStore);
  if (services) return <WearApp key={processId} services={services} />;

  return (
    <Pressable
      role="button"
      style={[StyleSheet.absoluteFill, styles.centered]}
      onPress={() => watch.launchApp()}
    >
      <Text style={styles.launchLabel}>Open Furrow</Text>
    </Pressable>
  );
}

/** The real Wear app in a watch body. */
export function WatchFrame({
  watch,
  diameter,
  isAppInstalled = true,
}: WatchFrameProps): ReactElement {
  const frameSize = { width: diameter * BODY_WIDTH_RATIO, height: diameter * BODY_HEIGHT_RATIO };

  return (
    <View style={[styles.centered, frameSize]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <WatchBody />
      </View>
      <View
        role="region"
        aria-label="Watch display"
        style={[styles.display, { width: diameter, height: diameter }]}
      >
        {isAppInstalled ? (
          <InstalledApp watch={watch} />
        ) : (
          <View style={[StyleSheet.absoluteFill, styles.centered]}>
            <Text style={styles.missingLabel}>Furrow isn’t installed</Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  display: { overflow: 'hidden', borderRadius: '50%', backgroundColor: DISPLAY_BLACK },
  launchLabel: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, color: COLORS.accent },
  missingLabel: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, color: COLORS.secondary },
});
