import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

import { STACK_ROUTES, TAB_PATHS, type StackName, type StackParams } from './routes';
import { STACK_SCREENS, TAB_SCREENS } from './screens';
import { startingLink } from './startingLink';

type LinkedRoute = PartialState<NavigationState>['routes'][number];

const WEB_BASE = 'app';

function registered<Value>(table: Record<string, Value>, screens: object): [string, Value][] {
  return Object.entries(table).filter(([name]) => name in screens);
}

/** The screens that would lie beneath this one had the admin walked to it. */
function routesUnder(name: StackName, id: unknown): LinkedRoute[] {
  const { under } = STACK_ROUTES[name];
  if (under && under in TAB_SCREENS) return [{ name: 'Tabs', state: { routes: [{ name: under }] } }];
  if (!under || !(under in STACK_SCREENS)) return [{ name: 'Tabs' }];
  const params = STACK_ROUTES[under as StackName].path.includes(':id') ? { id } : undefined;
  return [...routesUnder(under as StackName, id), { name: under, params }];
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['quotation-admin://'],
  getInitialURL: startingLink,
  config: {
    path: WEB_BASE,
    screens: {
      Tabs: { screens: Object.fromEntries(registered(TAB_PATHS, TAB_SCREENS)) },
      ...Object.fromEntries(
        registered(STACK_ROUTES, STACK_SCREENS).map(([name, { path, parse }]) => [name, { path, parse }]),
      ),
    },
  },
  getStateFromPath(path, options) {
    const [route] = getStateFromPath(path, options)?.routes ?? [];
    if (!route) return undefined;
    if (route.name === 'Tabs') return { routes: [route] };
    const { id } = (route.params ?? {}) as { id?: string };
    return { routes: [...routesUnder(route.name as StackName, id), route] };
  },
};
