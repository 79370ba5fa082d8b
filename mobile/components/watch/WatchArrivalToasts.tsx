import { useWatchArrivalToasts } from '../../hooks/watch/useWatchArrivalToasts';

/** A component of its own, so that an arrival does not render the navigator again. */
export function WatchArrivalToasts(): null {
  useWatchArrivalToasts();
  return null;
}
