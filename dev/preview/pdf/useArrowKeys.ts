import { useEffect, useEffectEvent } from 'react';

import type { Direction } from '@/lib/i18n/languages';

const VERTICAL_STEPS = { ArrowDown: 1, PageDown: 1, ArrowUp: -1, PageUp: -1 };

const STEPS_BY_KEY: Record<Direction, Record<string, number>> = {
  ltr: { ...VERTICAL_STEPS, ArrowRight: 1, ArrowLeft: -1 },
  rtl: { ...VERTICAL_STEPS, ArrowRight: -1, ArrowLeft: 1 },
};

/** Calls `onStep` with 1 for a key that moves forward in the book and -1 for backward, unless a sheet is open. */
export function useArrowKeys(pageDirection: Direction, onStep: (step: number) => void): void {
  const reportStep = useEffectEvent(onStep);

  useEffect(() => {
    function handleKey(event: KeyboardEvent) {
      const step = STEPS_BY_KEY[pageDirection][event.key];
      if (step === undefined || event.altKey || event.metaKey || document.querySelector('[role=dialog]')) return;
      event.preventDefault();
      reportStep(step);
    }

    window.addEventListener('keydown', handleKey);
    return () => window.removeEventListener('keydown', handleKey);
  }, [pageDirection]);
}
