import { useState } from 'react';

import type { Write } from '@/store/commit';
import { useAppDispatch } from '@/store/hooks';

/** Runs a form's write, and remembers whether the last one failed. */
export function useSaving() {
  const dispatch = useAppDispatch();
  const [hasFailed, setHasFailed] = useState(false);
  async function save(write: Write): Promise<boolean> {
    setHasFailed(false);
    const isWritten = await dispatch(write);
    setHasFailed(!isWritten);
    return isWritten;
  }
  return { save, hasFailed };
}
