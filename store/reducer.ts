import { combineSlices } from '@reduxjs/toolkit';

import { appSlice } from './appSlice';
import { entriesSlice } from './entriesSlice';
import { overlaysSlice } from './overlaysSlice';
import { recordsSlice } from './recordsSlice';

export const rootReducer = combineSlices(appSlice, recordsSlice, entriesSlice, overlaysSlice);

export type RootState = ReturnType<typeof rootReducer>;
