import { getStateFromPath } from '@react-navigation/native';
import { runtime } from '../runtime';
import { lastWeekendPath } from './lastWeekendPath';
import { navigationRef } from './navigationRef';
import { withWayBack } from './officeStack';

/** Reopening on the last weekend is the usual start, and need not wait for every route's pattern to be built. */
export const stateFromPath: typeof getStateFromPath = (path, options) => {
  if (path.replace(/^\//, '') !== lastWeekendPath()) {
    const state = getStateFromPath(path, options);
    if (!state || navigationRef.isReady()) return state;
    const routes = withWayBack(state.routes);
    return { index: routes.length - 1, routes };
  }
  const { weekendId } = runtime.store.getState().place;
  const tabs = { routes: [{ name: 'Itinerary' }] };
  return {
    index: 1,
    routes: [{ name: 'Weekends' }, { name: 'Weekend', params: { weekendId }, state: tabs }],
  };
};
