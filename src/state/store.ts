import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../device/services';
import type { Repository } from '../storage/repository';
import { alignmentSlice } from './alignmentSlice';
import { consensusSlice } from './consensusSlice';
import { importSlice } from './importSlice';
import { openTraceSlice } from './openTraceSlice';
import { settingsSlice } from './settingsSlice';
import { storageSlice } from './storageSlice';

/** The third argument of every thunk. */
export interface Dependencies extends Services {
  repository: Repository;
}

const rootReducer = combineSlices(
  alignmentSlice,
  consensusSlice,
  importSlice,
  openTraceSlice,
  settingsSlice,
  storageSlice,
);

export function createStore(dependencies: Dependencies) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk every per-base array on each dispatch.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Dependencies,
  UnknownAction
>;
