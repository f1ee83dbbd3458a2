import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { vi } from 'vitest';

import { networkStandIn } from '../networkStandIn';
import { expoGlobal, lenient, turboModules, type PlatformName } from './modules';
import { createViews, textOf, within, type NativeView } from './views';

const ERROR_LEVEL = 3;
const PATIENTLY = { timeout: 30_000, interval: 20 };

/** What Node has and React Native's Hermes lacks, on one platform or both. Using one then throws here too. */
const NOT_IN_HERMES = [
  'Array.prototype.toSorted',
  'Array.fromAsync',
  'Atomics',
  'FinalizationRegistry',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Intl.DateTimeFormat.prototype.formatRange',
  'Intl.NumberFormat.prototype.formatToParts',
  'Iterator',
  'Map.groupBy',
  'Object.groupBy',
  'SharedArrayBuffer',
  'WebAssembly',
];

/** Runs a release bundle as the native app would, in a context that has nothing of Node's. */
export function startPhone(platform: PlatformName, bundlePath: string) {
  const faults: string[] = [];
  const stops = new Set<() => void>();
  let running = true;
  const report = (fault: any) => faults.push(String(fault?.stack ?? fault)) > 0;
  const guarded =
    <Args extends unknown[]>(work: (...args: Args) => void) =>
    (...args: Args) => {
      try {
        if (running) work(...args);
      } catch (fault) {
        report(fault);
      }
    };
  const timer =
    (start: (work: () => void, ms: number) => NodeJS.Timeout) =>
    (work: (...args: unknown[]) => void, ms = 0, ...args: unknown[]) => {
      const id = Number(start(() => guarded(work)(...args), ms));
      stops.add(() => clearTimeout(id));
      return id;
    };
  const later = timer(setTimeout);

  const callable = new Map<string, () => any>();
  const emit = guarded((event: string, payload: unknown) =>
    callable.get('RCTDeviceEventEmitter')!().emit(event, payload),
  );
  const views = createViews(later);
  const clipboard: { text?: string } = {};
  const network = networkStandIn(emit);

  const context = createContext({
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule: callable.set.bind(callable),
    RN$handleException: report,
    nativeLoggingHook: (text: string, level: number) => level >= ERROR_LEVEL && report(text),
    nativePerformanceNow: () => performance.now(),
    nativeFabricUIManager: lenient(views.uiManager),
    nativeModuleProxy: turboModules({
      platform,
      emit,
      network: network[platform],
      measuring: views.measuring,
      guarded,
      onShutdown: (stop) => stops.add(stop),
    }),
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    expo: expoGlobal(clipboard),
    setTimeout: later,
    setInterval: timer(setInterval),
    requestAnimationFrame: (draw: (time: number) => void) => later(() => draw(performance.now()), 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    // Hermes has these.
    atob,
    btoa,
    TextEncoder,
  });
  runInContext(NOT_IN_HERMES.map((name) => `delete globalThis.${name};`).join(''), context);
  runInContext(readFileSync(bundlePath, 'utf8'), context, { filename: bundlePath });
  context.RN$AppRegistry.runApplication('main', { rootTag: views.root.tag, initialProps: {}, fabric: true });

  /** Waits for a view, but gives up as soon as the app has thrown. */
  async function find(what: string, pick: (all: NativeView[]) => NativeView | false | undefined) {
    const found = await vi
      .waitUntil(() => faults.length > 0 || pick(within(views.root)), PATIENTLY)
      .catch(() => false);
    if (faults.length > 0) throw new Error(faults.splice(0).join('\n'));
    if (typeof found === 'boolean')
      throw new Error(`Never showed ${what}, only: …${textOf(views.root).slice(-500)}`);
    return found;
  }

  const control = (name: string) =>
    find(name, (all) =>
      all.findLast(
        ({ props, ...view }) =>
          props.accessible &&
          view.name !== 'RCTText' &&
          !props.accessibilityState?.disabled &&
          !props.accessibilityState?.busy &&
          (props.accessibilityLabel ?? textOf({ props, ...view }).replace(/[^ -~]/g, '')).trim() === name,
      ),
    );

  return {
    find,
    control,
    clipboard,
    isIdle: network.isIdle,
    openLink: (url: string) => emit('url', { url }),
    press: async (name: string) => views.fire(await control(name), 'Click'),
    async type(name: string, text: string) {
      const field = await control(name);
      views.fire(field, 'Change', { text, eventCount: (field.props.mostRecentEventCount ?? 0) + 1 });
      await find(`${text} in ${name}`, (all) => all.find(({ props }) => props.text === text));
    },
    /** As a screen reader does, on the view that holds this text. */
    async perform(actionName: string, text: string) {
      const view = await find(text, (all) =>
        all.find((one) => one.props.accessibilityActions && textOf(one).includes(text)),
      );
      views.fire(view, 'AccessibilityAction', { actionName });
    },
    shutDown() {
      running = false;
      for (const stop of stops) stop();
    },
  };
}

export type Phone = ReturnType<typeof startPhone>;
