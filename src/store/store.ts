import {
  combineSlices,
  configureStore,
  type Middleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { REMEMBER_REHYDRATED, rememberReducer } from 'redux-remember';
import type { ApiDependencies } from '../services/api/baseApi';
import type { ApiSettings } from '../services/api/sendRequest';
import { api } from '../services/api/generatedApi';
import { chatSlice } from './chatSlice';
import { connectionSlice } from './connectionSlice';
import { createCachedResponsesReducer } from './offline/cachedResponses';
import { createPersistenceEnhancer } from './persistence';
import { revocationsSlice } from './revocationsSlice';
import { serverClockSlice } from './serverClockSlice';
import { isSessionEnd, sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { toastSlice } from './toastSlice';
import { wishlistSlice } from './wishlistSlice';
import { createReadLoader } from '../services/api/readLoader';

const rootReducer = combineSlices(
  api,
  sessionSlice,
  revocationsSlice,
  settingsSlice,
  connectionSlice,
  serverClockSlice,
  toastSlice,
  chatSlice,
  wishlistSlice,
  {
    savedCatalogue: createCachedResponsesReducer('savedCatalogue'),
    savedPackages: createCachedResponsesReducer('savedPackages'),
    savedReviews: createCachedResponsesReducer('savedReviews'),
    savedAccount: createCachedResponsesReducer('savedAccount'),
    savedDaySheets: createCachedResponsesReducer('savedDaySheets'),
    isRehydrated: (state: boolean = false, action: UnknownAction) =>
      state || action.type === REMEMBER_REHYDRATED,
  },
);

export type AppState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  AppState,
  ApiDependencies,
  UnknownAction
>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };

const initialState = rootReducer(undefined, { type: 'store/created' });

/** Also aborts the requests in flight, whose responses belong to the old session. */
const resetCacheOnSessionEnd: Middleware =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (isSessionEnd(action)) dispatch(api.util.resetApiState());
    return result;
  };

export function createAppStore({ apiBaseUrl }: ApiSettings): AppStore {
  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: { apiBaseUrl, readLoader: createReadLoader() },
        },
        // Both development checks walk the whole offline set on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, resetCacheOnSessionEnd),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }).concat(
        createPersistenceEnhancer(initialState),
      ),
  });
}

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();
