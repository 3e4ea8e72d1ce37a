import { useEffect, useState } from 'react';

const SLOW_AFTER_MS = 5000;

/** Whether a wait has gone on so long that the app would seem stuck. */
export function useIsSlow(isWaiting: boolean) {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isWaiting]);
  return isWaiting && isSlow;
}
