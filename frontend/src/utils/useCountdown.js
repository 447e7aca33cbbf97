import { useEffect, useState } from 'react';

/** Counts down from mount. It reads the clock because timers pause while the app is in the background. */
export function useCountdown(durationSeconds) {
  const [startMs, setStartMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSeconds = Math.max(0, Math.round((nowMs - startMs) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSeconds, restartCountdown: () => setStartMs(Date.now()) };
}
