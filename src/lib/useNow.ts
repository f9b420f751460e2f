import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 20_000;

/** The current instant, kept fresh enough for text that changes by the minute. */
export function useNow(): string {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date().toISOString()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
