import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Counts down from mount. It follows the clock, because timers pause while the user reads their email. */
export function useCountdown(durationMs: number): {
  remainingMs: number;
  restartCountdown: () => void;
} {
  const [endTimeMs, setEndTimeMs] = useState(() => Date.now() + durationMs);
  const [remainingMs, setRemainingMs] = useState(durationMs);

  useEffect(() => {
    const timer = setInterval(() => {
      const tickCount = Math.round((endTimeMs - Date.now()) / TICK_INTERVAL_MS);
      setRemainingMs(Math.max(0, tickCount) * TICK_INTERVAL_MS);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endTimeMs]);

  function restartCountdown(): void {
    setEndTimeMs(Date.now() + durationMs);
    setRemainingMs(durationMs);
  }

  return { remainingMs, restartCountdown };
}
