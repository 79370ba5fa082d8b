import { formatTimestamp, MS_PER_MINUTE } from '@furrow/core';
import { useState } from 'react';

import { getDraftOrigin, type FindDraft, type FindOrigin } from '../../services/finds/findDraft';
import { formatTimeInput, type Meridiem, parseTimeOfDay } from '../../validation/findTime';
import { useAccount, useAdapters } from '../useServices';
import { useFindUtcOffset } from './useFindUtcOffset';

interface OriginInput extends Pick<FindOrigin, 'huntId' | 'siteId'> {
  /** `YYYY-MM-DD` */
  date: string;
  timeText: string;
  /** Null on a 24-hour clock. */
  meridiem: Meridiem | null;
}

interface OriginForm extends Pick<OriginInput, 'date' | 'timeText' | 'meridiem'> {
  origin: FindOrigin;
  timeError: 'invalid' | 'future' | null;
  isDirty: boolean;
  updateInput: (changes: Partial<OriginInput>) => void;
}

/** Until the user chooses them, the hunt follows the time and the site follows the hunt. */
export function useOriginForm(draft: FindDraft): OriginForm {
  const { clock, device } = useAdapters();
  const { recordingService, stores } = useAccount();
  const getUtcOffset = useFindUtcOffset(draft);
  const [input, setInput] = useState<Partial<OriginInput>>({});

  const initialOrigin = getDraftOrigin(draft);
  const initialMs = Date.parse(initialOrigin.createdAt);
  const localTime = new Date(initialMs + getUtcOffset(initialMs) * MS_PER_MINUTE);
  const initialTime = formatTimeInput(localTime, device.uses24HourClock());
  const {
    date = localTime.toISOString().slice(0, 'YYYY-MM-DD'.length),
    timeText = initialTime.timeText,
    meridiem = initialTime.meridiem,
  } = input;

  function parseTime(): number | null {
    if ((input.date ?? input.timeText ?? input.meridiem) === undefined) return initialMs;
    const timeOfDayMs = parseTimeOfDay(timeText, meridiem);
    if (timeOfDayMs === null) return null;
    const wallClockMs = Date.parse(date) + timeOfDayMs;
    // The second pass corrects the offset on the day of a clock change.
    const estimatedMs = wallClockMs - getUtcOffset(wallClockMs) * MS_PER_MINUTE;
    return wallClockMs - getUtcOffset(estimatedMs) * MS_PER_MINUTE;
  }

  function buildOrigin(atMs: number): FindOrigin {
    const impliedHuntId =
      atMs === initialMs ? initialOrigin.huntId : recordingService.findHuntAt(atMs)?.id;
    const { huntId = impliedHuntId ?? null } = input;
    const newHunt =
      huntId && huntId !== initialOrigin.huntId ? stores.hunt.getState().getById(huntId) : null;
    const { siteId = newHunt ? newHunt.siteId : initialOrigin.siteId } = input;
    return { createdAt: formatTimestamp(atMs), huntId, siteId };
  }

  const atMs = parseTime();
  const rangeError =
    atMs !== null && atMs > Math.max(clock.getNowMs(), initialMs) ? 'future' : null;
  return {
    date,
    timeText,
    meridiem,
    origin: buildOrigin(atMs ?? initialMs),
    timeError: atMs === null ? 'invalid' : rangeError,
    isDirty: Object.keys(input).length > 0,
    updateInput: (changes) => setInput((previous) => ({ ...previous, ...changes })),
  };
}
