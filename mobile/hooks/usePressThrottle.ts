import { useEffect, useState } from 'react';

const THROTTLE_DURATION_MS = 500;

/** For a button that another replaces in the same position, which a double tap would also press. */
export function usePressThrottle(): [isThrottled: boolean, startThrottle: () => void] {
  const [isThrottled, setIsThrottled] = useState(false);

  useEffect(() => {
    if (!isThrottled) return;
    const timeoutId = setTimeout(() => setIsThrottled(false), THROTTLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isThrottled]);

  return [isThrottled, () => setIsThrottled(true)];
}
