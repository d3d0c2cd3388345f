import { startTransition, useEffect, useState } from 'react';

const SETTLE_MS = 250;

/**
 * The value a moment after it stops changing, and null at first. What is out of sight
 * draws from it, in slices that a tap can interrupt, and so never holds up the chart.
 */
export function useSettled<Value>(value: Value): Value | null {
  const [settled, setSettled] = useState<Value | null>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setSettled(value)),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
