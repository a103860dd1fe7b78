import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { actingSlice } from './slices/actingSlice';
import { choicesSlice } from './slices/choicesSlice';
import { connectionSlice } from './slices/connectionSlice';
import { overlaySlice } from './slices/overlaySlice';
import { placeSlice } from './slices/placeSlice';
import { queueSlice } from './slices/queueSlice';
import { sessionSlice } from './slices/sessionSlice';

const reducer = combineSlices(
  sessionSlice,
  actingSlice,
  placeSlice,
  connectionSlice,
  queueSlice,
  choicesSlice,
  overlaySlice,
);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = Store<AppState>;

export function createAppStore(): AppStore {
  // No dev tools: the state holds the session token.
  return configureStore({ reducer, devTools: false });
}

/** Calls `react` each time the selected value changes. */
export function watch<T>(
  store: AppStore,
  select: (state: AppState) => T,
  react: (value: T, previous: T) => void,
): () => void {
  let held = select(store.getState());
  return store.subscribe(() => {
    const previous = held;
    held = select(store.getState());
    if (held !== previous) react(held, previous);
  });
}
