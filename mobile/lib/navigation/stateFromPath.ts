import { getStateFromPath } from '@react-navigation/native';
import { runtime } from '../runtime';
import { lastWeekendPath } from './lastWeekendPath';

/** Reopening on the last weekend is the usual start, and need not wait for every route's pattern to be built. */
export const stateFromPath: typeof getStateFromPath = (path, options) => {
  if (path.replace(/^\//, '') !== lastWeekendPath()) return getStateFromPath(path, options);
  const { weekendId } = runtime.store.getState().place;
  const tabs = { routes: [{ name: 'Itinerary' }] };
  return {
    index: 1,
    routes: [{ name: 'Weekends' }, { name: 'Weekend', params: { weekendId }, state: tabs }],
  };
};
