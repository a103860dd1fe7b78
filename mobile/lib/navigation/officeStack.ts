interface Route {
  key: string;
  name: string;
  params?: object;
}

interface Target {
  screen: string;
  params?: Record<string, string>;
}

const paramOf = (route: Pick<Route, 'params'> | undefined, name: string): string | undefined =>
  (route?.params as Record<string, string> | undefined)?.[name];

export const weekendIdOf = (route: Pick<Route, 'params'> | undefined): string | undefined =>
  paramOf(route, 'weekendId');

const isOfficeRoute = (route: Pick<Route, 'name'> | undefined): boolean =>
  route?.name.startsWith('Office') ?? false;

/** A weekend's chat counts too, when it was opened from the Office. */
export function isInOffice(routes: readonly Route[]): boolean {
  return isOfficeRoute(routes.at(routes.at(-1)?.name === 'Weekend' ? -2 : -1));
}

export function isAt(route: Route | undefined, target: Target): boolean {
  return (
    route?.name === target.screen &&
    ['weekendId', 'kind'].every((name) => paramOf(route, name) === paramOf(target, name))
  );
}

/** Back leads to the board and then to the Office's home. */
function screensBeneath(screen: string, weekendId: string | undefined): Target[] {
  const board =
    weekendId && screen !== 'OfficeBoard' ? [{ screen: 'OfficeBoard', params: { weekendId } }] : [];
  return screen === 'Office' ? [] : [{ screen: 'Office' }, ...board];
}

/** After a reload or a link, finishing with an Office screen must not leave the Office. */
export function withWayBack(routes: readonly Omit<Route, 'key'>[]): Omit<Route, 'key'>[] {
  return routes.flatMap((route) => {
    const beneath = isOfficeRoute(route) ? screensBeneath(route.name, weekendIdOf(route)) : [];
    return [...beneath.map(({ screen, params }) => ({ name: screen, params })), route];
  });
}

/** The sidebar steps sideways, so that screens do not pile up. */
export function stackLeadingTo(routes: readonly Route[], target: Target): Route[] {
  const open = routes.findIndex(
    (route, index) => isAt(route, target) && isInOffice(routes.slice(0, index + 1)),
  );
  if (open >= 0) return routes.slice(0, open + 1);

  const way = [...screensBeneath(target.screen, weekendIdOf(target)), target];
  return [
    ...routes.slice(0, routes.findIndex(isOfficeRoute)),
    ...way.map(
      (step) =>
        routes.filter(isOfficeRoute).find((route) => isAt(route, step)) ?? {
          key: `${step.screen}-${Date.now()}`,
          name: step.screen,
          params: step.params,
        },
    ),
  ];
}
