import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import type { Repository } from '@/storage/repository';

import { rootReducer, type RootState } from './reducer';
import type { Services } from './services';

interface ThunkContext extends Services {
  /**
   * Runs one task at a time, in order. A transaction would take in any query made beside it, and a
   * read that overlapped a write could put stale rows in the store.
   */
  withDatabase<Result>(task: (repository: Repository) => Promise<Result>): Promise<Result>;
  destroyDatabase(): Promise<void>;
}

export type Thunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export function createStore(services: Services) {
  const queue = new Mutex();
  let repository: Repository | undefined;
  const context: ThunkContext = {
    ...services,
    withDatabase: (task) =>
      queue.runExclusive(async () => task((repository ??= await services.storage.open()))),
    destroyDatabase: () =>
      queue.runExclusive(() => {
        repository = undefined;
        return services.storage.destroy();
      }),
  };
  return configureStore({
    reducer: rootReducer,
    // The diary is not for browser extensions or logs, which these tools would copy it to.
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
    enhancers: (defaults) => defaults({ autoBatch: false }),
  });
}

export type AppDispatch = ReturnType<typeof createStore>['dispatch'];
