import type { LinkingOptions, NavigationState, PartialState } from '@react-navigation/native';
import { isString, kebabCase, pascalCase, pickBy } from 'es-toolkit';

import type { RootRoutes, TabRoutes } from '@/navigation/root-stack';

/** Equals `experiments.baseUrl` in app.json. */
const BASE_PATH = '/app';
const INVITE_PATH_PREFIX = `${BASE_PATH}/j/`;
const TAB_NAMES: string[] = ['Events', 'Uploads', 'Settings'] satisfies (keyof TabRoutes)[];
const HOME_SCREEN_NAMES = ['Tabs', 'Events', 'Welcome'];

type RouteState = PartialState<NavigationState>;

/** Maps `/app/j/<code>` to the invite link that it continues. */
export function findInviteUrl({ origin, pathname }: Pick<URL, 'origin' | 'pathname'>) {
  return pathname.startsWith(INVITE_PATH_PREFIX) ? origin + pathname.slice(BASE_PATH.length) : null;
}

function buildPath(state: NavigationState | Omit<RouteState, 'stale'>): string {
  const route = state.routes[state.index ?? state.routes.length - 1];
  if (route?.state) return buildPath(route.state);
  if (!route || HOME_SCREEN_NAMES.includes(route.name)) return `${BASE_PATH}/`;
  const query = new URLSearchParams(pickBy({ ...route.params }, isString)).toString();
  return `${BASE_PATH}/${kebabCase(route.name)}${query && `?${query}`}`;
}

function parsePath(path: string, isSignedIn: boolean): RouteState {
  const [pathname = '', query] = path.split('?');
  const name = pascalCase(pathname.slice(BASE_PATH.length));
  const params = Object.fromEntries(new URLSearchParams(query));
  const homeRoute = { name: isSignedIn ? 'Tabs' : 'Welcome' };

  if (name === '' || pathname.startsWith(INVITE_PATH_PREFIX)) return { routes: [homeRoute] };
  if (isSignedIn && TAB_NAMES.includes(name)) {
    return { routes: [{ ...homeRoute, state: { routes: [{ name }] } }] };
  }
  // After a reload, the Back button of a screen within an event still leads to that event.
  const { eventId } = params;
  const parentRoutes =
    eventId && name !== 'EventHome' ? [{ name: 'EventHome', params: { eventId } }] : [];
  return { routes: [homeRoute, ...parentRoutes, { name, params }] };
}

/**
 * Maps every screen to `/app/<screen-name>?<params>`, so that a new screen needs no entry here.
 * The navigator drops a route whose name it does not know.
 */
export function createLinking(isSignedIn: () => boolean) {
  return {
    prefixes: [],
    getPathFromState: buildPath,
    getStateFromPath: (path: string) => parsePath(path, isSignedIn()),
  } satisfies LinkingOptions<RootRoutes>;
}
