import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Calls `onLeave` when the app leaves the foreground, where it may be killed, and when the component unmounts. */
export function useOnLeave(onLeave: () => void): void {
  const { lifecycle } = useServices();
  const handleLeave = useEffectEvent(onLeave);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(({ isForeground }) => {
      if (!isForeground) handleLeave();
    });
    return () => {
      unsubscribe();
      handleLeave();
    };
  }, [lifecycle]);
}
