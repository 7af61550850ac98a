import { useEffect, useState } from 'react';

type HeavyParts = typeof import('./heavyParts');

let loaded: HeavyParts | null = null;

export const loadHeavyParts = async () => (loaded ??= await import('./heavyParts'));

/** Null only in the first moments after start. `React.lazy` would suspend even once loaded. */
export function useHeavyParts(): HeavyParts | null {
  const [parts, setParts] = useState(loaded);
  const [failure, setFailure] = useState<unknown>(null);
  useEffect(() => {
    if (!parts) loadHeavyParts().then(setParts, setFailure);
  }, [parts]);
  if (failure) throw failure;
  return parts;
}
