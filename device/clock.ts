import { AppState } from 'react-native';

import { MINUTE_MS } from '@/utils/calendar';

export interface Clock {
  now(): number;
  /** Calls back at the start of each minute, and on return to the foreground. */
  watch(onTick: (cause: 'minute' | 'foreground') => void): () => void;
}

export const clock: Clock = {
  now: () => Date.now(),

  watch(onTick) {
    let timer: ReturnType<typeof setTimeout>;
    const waitForMinute = () => {
      clearTimeout(timer);
      timer = setTimeout(() => tick('minute'), MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    const tick: typeof onTick = (cause) => {
      waitForMinute();
      onTick(cause);
    };
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') tick('foreground');
    });
    waitForMinute();
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  },
};
