import { updateCourse, wrapLongitude, type Course, type Position } from '@furrow/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { getLocationProblem } from '../../../services/location/locationProblem';
import { useLocationState } from '../../hunts/live/useLiveState';
import { useIsInForeground } from '../../useIsInForeground';
import { useAdapters, useServices } from '../../useServices';

/** Android's readings are not smoothed, and each accepted one renders the map again. */
const MIN_HEADING_CHANGE_DEG = 5;

function filterHeading(previousDeg: number | null, nextDeg: number | null): number | null {
  if (previousDeg === null || nextDeg === null) return nextDeg;
  const changeDeg = Math.abs(wrapLongitude(nextDeg - previousDeg));
  return changeDeg < MIN_HEADING_CHANGE_DEG ? previousDeg : nextDeg;
}

/** Runs the compass only while the screen is visible. */
function useCompassHeading(): number | null {
  const { compass } = useAdapters();
  const { errorLog } = useServices();
  const isInForeground = useIsInForeground();
  const hasAccess = useLocationState(
    ({ access }) => access !== null && !getLocationProblem(access),
  );
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!hasAccess || !isInForeground) return;
      const subscription = compass
        .watchHeading((nextDeg) =>
          setHeadingDeg((previousDeg) => filterHeading(previousDeg, nextDeg)),
        )
        .catch((error: unknown) => errorLog.logError('watchHeading', error));
      return () => {
        void subscription.then((stopWatching) => stopWatching?.());
        setHeadingDeg(null);
      };
    }, [compass, errorLog, hasAccess, isInForeground]),
  );

  return headingDeg;
}

/** Degrees clockwise from north: the compass heading, else the direction of travel, else null. */
export function useHeading(position: Position | null): number | null {
  const compassDeg = useCompassHeading();
  const [course, setCourse] = useState<Course | null>(null);
  const nextCourse = position && updateCourse(course, position);
  if (nextCourse !== course) setCourse(nextCourse);
  return compassDeg ?? nextCourse?.bearingDeg ?? null;
}
