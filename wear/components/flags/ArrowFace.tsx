import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWearServices } from '../../hooks/useWearServices';
import type { Guidance } from '../../store/wearStore';
import { FaceLayout } from '../faces/FaceLayout';
import { Arcs } from '../ui/Arcs';
import { WearButton } from '../ui/WearButton';
import { WearIcon } from '../ui/WearIcon';
import { WearText } from '../ui/WearText';

const ARC_SWEEP_DEG = 34;
const DEGREES_PER_HOUR = 30;

function Arrow({ angleDeg }: { angleDeg: number }): ReactElement {
  const { t } = useTranslation('wear');
  const hour = Math.round(angleDeg / DEGREES_PER_HOUR) || 12;

  return (
    <View
      role="img"
      aria-label={t('flags.direction', { hour })}
      style={{ transform: [{ rotate: `${angleDeg}deg` }] }}
    >
      <WearIcon name="arrow-up" size={62} color="flag" />
    </View>
  );
}

interface ArrowFaceProps {
  guidance: Guidance;
  /** Null without a fix. */
  distanceText: string | null;
}

/** A tap picks the next flag, for a watch without a crown. */
export function ArrowFace({ guidance, distanceText }: ArrowFaceProps): ReactElement {
  const { t } = useTranslation('wear');
  const { selectAnotherFlag } = useWearServices().guidanceService;
  const { flag, otherFlagCount, arrowDeg } = guidance;
  const flagName = t('numberedItem.flag', { number: flag.flagNumber });

  return (
    <WearButton style={StyleSheet.absoluteFill} onPress={() => selectAnotherFlag(1)}>
      {arrowDeg !== null && (
        <Arcs
          arcs={[
            { startDeg: arrowDeg - ARC_SWEEP_DEG / 2, sweepDeg: ARC_SWEEP_DEG, color: 'flag' },
          ]}
        />
      )}
      <FaceLayout>
        {arrowDeg === null ? (
          <>
            <WearIcon name={distanceText ? 'walk' : 'locate'} size={38} color="warning" />
            <WearText variant="label" color="warning">
              {t(distanceText ? 'flags.noDirection' : 'status.findingGps')}
            </WearText>
          </>
        ) : (
          <Arrow angleDeg={arrowDeg} />
        )}
        {distanceText && <WearText variant="figure">{distanceText}</WearText>}
        <WearText variant="body" color="secondary">
          {otherFlagCount > 0
            ? t('flags.withOthers', { flagName, count: otherFlagCount })
            : flagName}
        </WearText>
      </FaceLayout>
    </WearButton>
  );
}
