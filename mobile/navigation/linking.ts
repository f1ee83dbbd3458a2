import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native';

import type { StackName, StackParams } from './routes';
import { STACK_NAMES, STACK_SCREENS, TAB_NAMES, TAB_SCREENS } from './screens';
import { startingLink } from './startingLink';

type LinkedRoute = PartialState<NavigationState>['routes'][number];

const WEB_BASE = 'app';

/** The screens that would lie beneath this one had the admin walked to it. */
function routesUnder(name: StackName, id: unknown): LinkedRoute[] {
  const { under } = STACK_SCREENS[name];
  if (!under) return [{ name: 'Tabs' }];
  if (under in TAB_SCREENS) return [{ name: 'Tabs', state: { routes: [{ name: under }] } }];
  const params = STACK_SCREENS[under as StackName].path.includes(':id') ? { id } : undefined;
  return [...routesUnder(under as StackName, id), { name: under, params }];
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['quotation-admin://'],
  getInitialURL: startingLink,
  config: {
    path: WEB_BASE,
    screens: {
      Tabs: { screens: Object.fromEntries(TAB_NAMES.map((name) => [name, TAB_SCREENS[name].path])) },
      ...Object.fromEntries(
        STACK_NAMES.map((name) => [
          name,
          { path: STACK_SCREENS[name].path, parse: STACK_SCREENS[name].parse },
        ]),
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
