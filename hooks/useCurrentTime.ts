import { useEffect, useState } from 'react';

import { MILLISECONDS_PER_MINUTE } from '@/lib/units';

/** Returns the time in epoch milliseconds, renewed each minute so that a relative time stays correct. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), MILLISECONDS_PER_MINUTE);
    return () => clearInterval(timer);
  }, []);

  return currentTime;
}
