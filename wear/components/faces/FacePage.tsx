import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWearServices, useWearState } from '../../hooks/useWearServices';
import { selectFace } from '../../store/selectors';
import { GestureSurface } from '../input/GestureSurface';
import { NoticeButtons } from '../notices/NoticeButtons';
import { NoticeFace } from '../notices/NoticeFace';
import { ReminderButton, ReminderFace } from '../notices/ReminderFace';
import { Stack } from '../ui/Stack';
import { WearIcon } from '../ui/WearIcon';
import { DialFace } from './DialFace';
import { DimmedFace } from './DimmedFace';
import { DoneButton, EndedFace } from './EndedFace';
import { HuntFace } from './HuntFace';
import { LockedFace, UnlockHint } from './LockedFace';
import { StartButton, StartFace } from './StartFace';

/** `Content` takes no touches, so `Buttons` is a separate layer over it. */
const FACES: Record<
  ReturnType<typeof selectFace>,
  { Content: ComponentType; Buttons?: ComponentType }
> = {
  dimmed: { Content: DimmedFace },
  dial: { Content: DialFace },
  notice: { Content: NoticeFace, Buttons: NoticeButtons },
  reminder: { Content: ReminderFace, Buttons: ReminderButton },
  hunt: { Content: HuntFace },
  ended: { Content: EndedFace, Buttons: DoneButton },
  locked: { Content: LockedFace },
  start: { Content: StartFace, Buttons: StartButton },
};

/** Shows that there is a second page, and opens it for a screen reader, which cannot swipe. */
function PageIndicator(): ReactElement {
  const { t } = useTranslation('wear');
  const { showPage } = useWearServices().navigationService;

  return (
    <Stack
      accessible
      role="button"
      aria-label={t('controls.open')}
      accessibilityActions={[{ name: 'activate' }]}
      direction="row"
      gap={3}
      style={styles.pageIndicator}
      onAccessibilityAction={() => showPage('controls')}
    >
      <WearIcon name="ellipse" size={5} color="foreground" />
      <WearIcon name="ellipse" size={5} color="placeholder" />
    </Stack>
  );
}

export function FacePage(): ReactElement {
  const face = useWearState(selectFace);
  const isRainLocked = useWearState((state) => state.isRainLocked);
  const { Content, Buttons } = FACES[face];

  return (
    <>
      <GestureSurface>
        <Content />
        {(face === 'hunt' || face === 'start') && !isRainLocked && <PageIndicator />}
      </GestureSurface>
      {Buttons && (isRainLocked ? <UnlockHint /> : <Buttons />)}
    </>
  );
}

const styles = StyleSheet.create({
  pageIndicator: { position: 'absolute', bottom: 0, width: '100%', height: '8%' },
});
