import { useEffect, useState } from 'react';

/**
 * Returns `value` once the frame that shows it has been painted. Unlike useDeferredValue's, the
 * render that follows is never interrupted.
 */
export function usePaintedValue(value) {
  const [paintedValue, setPaintedValue] = useState(value);
  useEffect(() => {
    let timeout;
    const request = requestAnimationFrame(() => {
      timeout = setTimeout(() => setPaintedValue(value), 0);
    });
    return () => {
      cancelAnimationFrame(request);
      clearTimeout(timeout);
    };
  }, [value]);
  return paintedValue;
}
