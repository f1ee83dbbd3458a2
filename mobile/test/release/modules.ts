import { randomBytes, randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';

import type { Emit } from '../networkStandIn';
import { WINDOW } from './views';

export type PlatformName = 'android' | 'ios';

/** A native module whose other functions do nothing. */
export function lenient<Known extends object>(known: Known): Known {
  return new Proxy(known, {
    get(target, name) {
      if (name in target || typeof name !== 'string' || /^(then|__|[A-Z])/.test(name))
        return Reflect.get(target, name);
      if (name === 'getConstants') return () => ({});
      if (name === 'addListener') return () => ({ remove() {} });
      return name.endsWith('Async') ? async () => null : () => undefined;
    },
  });
}

/** The modules by name. One that is not here is missing, so a library that needs it says so. */
const modules = (inert: string, known: Record<string, object>): Record<string, object> =>
  Object.fromEntries([
    ...inert.split(/\s+/).map((name) => [name, lenient({})]),
    ...Object.entries(known).map(([name, module]) => [name, lenient(module)]),
  ]);

const constants = (values: object) => ({ getConstants: () => values });

function webSockets(emit: Emit, onShutdown: (stop: () => void) => void) {
  const sockets = new Map<number, WebSocket>();
  return {
    connect(url: string, _protocols: unknown, _options: unknown, id: number) {
      const socket = new WebSocket(url)
        .on('open', () => emit('websocketOpen', { id, protocol: '' }))
        .on('message', (data) => emit('websocketMessage', { id, type: 'text', data: String(data) }))
        .on('close', (code) => emit('websocketClosed', { id, code, reason: '' }))
        .on('error', ({ message }) => emit('websocketFailed', { id, message }));
      sockets.set(id, socket);
      onShutdown(() => socket.terminate());
    },
    send: (text: string, id: number) => sockets.get(id)?.send(text),
    close: (_code: number, _reason: string, id: number) => sockets.get(id)?.close(),
  };
}

function asyncStorage() {
  const stored = new Map<string, string>();
  type Done = (problem: null, answer?: unknown) => void;
  return {
    getAllKeys: (done: Done) => done(null, [...stored.keys()]),
    multiGet: (keys: string[], done: Done) =>
      done(
        null,
        keys.map((key) => [key, stored.get(key) ?? null]),
      ),
    multiSet(pairs: [string, string][], done: Done) {
      for (const [key, text] of pairs) stored.set(key, text);
      done(null);
    },
    multiRemove(keys: string[], done: Done) {
      for (const key of keys) stored.delete(key);
      done(null);
    },
  };
}

interface Host {
  platform: PlatformName;
  emit: Emit;
  network: object;
  measuring: object;
  guarded: (work: () => void) => () => void;
  onShutdown: (stop: () => void) => void;
}

/** React Native's own modules, and those of the libraries that are not Expo's. */
export function turboModules({ platform, emit, network, measuring, guarded, onShutdown }: Host) {
  return modules(
    `BlobModule DevSettings ExceptionsManager FileReaderModule ImageLoader KeyboardObserver NativeAnimatedModule NativeAnimatedTurboModule
    NativeIdleCallbacksCxx NativeReactNativeFeatureFlagsCxx RNCDatePicker RNCMaterialDatePicker RNCMaterialTimePicker RNCTimePicker
    RNCSafeAreaContext RNGestureHandlerModule RNSModule SoundManager StatusBarManager`,
    {
      AppState: constants({ initialAppState: 'active' }),
      DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
      PlatformConstants: constants({
        reactNativeVersion: { major: 0, minor: 86, patch: 0 },
        ...(platform === 'ios' ? { osVersion: '27.0', interfaceIdiom: 'phone' } : { Version: 36 }),
      }),
      SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
      [platform === 'ios' ? 'LinkingManager' : 'IntentAndroid']: { getInitialURL: async () => null },
      NativeDOMCxx: measuring,
      NativeMicrotasksCxx: { queueMicrotask: (work: () => void) => queueMicrotask(guarded(work)) },
      Networking: network,
      WebSocketModule: webSockets(emit, onShutdown),
      RNCAsyncStorage: asyncStorage(),
      RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }) },
      RNGetRandomValues: { getRandomBase64: (length: number) => randomBytes(length).toString('base64') },
    },
  );
}

/** An empty disk that forgets what is written to it. */
class DiskEntry {
  exists = false;
  constructor(readonly uri: string) {}
  validatePath() {}
  create() {}
  write() {}
  rename() {}
}

class SharedObject {
  release() {}
}

/** The `expo` global, through which Expo's libraries reach their modules. */
export function expoGlobal(clipboard: { text?: string }) {
  const keychain = new Map<string, string>();
  const allowed = async () => ({ status: 'granted', granted: true, canAskAgain: true });
  return {
    EventEmitter: class {
      addListener = () => ({ remove() {} });
    },
    NativeModule: SharedObject,
    SharedObject,
    SharedRef: SharedObject,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: modules(
      `ExpoApplication ExpoBackgroundNotificationTasksModule ExpoBadgeModule ExpoDocumentPicker
      ExpoHaptics ExpoImage ExpoImageManipulator ExpoNotificationCategoriesModule
      ExpoNotificationChannelGroupManager ExpoNotificationChannelManager ExpoNotificationPresenter
      ExpoNotificationScheduler ExpoNotificationsEmitter ExpoNotificationsHandlerModule ExpoPrint
      ExpoPushTokenManager ExpoSharing ExpoWebBrowser ExponentImagePicker NotificationsServerRegistrationModule`,
      {
        ExponentConstants: { manifest: {}, executionEnvironment: 'bare' },
        ExpoAsset: { downloadAsync: async (uri: string) => uri },
        ExpoClipboard: {
          async setStringAsync(text: string) {
            clipboard.text = text;
            return true;
          },
        },
        ExpoFetchModule: { NativeRequest: SharedObject, NativeResponse: SharedObject },
        ExpoFontLoader: { getLoadedFonts: () => [] },
        ExpoNotificationPermissionsModule: { getPermissionsAsync: allowed },
        ExpoSecureStore: {
          getValueWithKeyAsync: async (name: string) => keychain.get(name) ?? null,
          setValueWithKeyAsync: async (text: string, name: string) => void keychain.set(name, text),
          deleteValueWithKeyAsync: async (name: string) => void keychain.delete(name),
        },
        FileSystem: {
          FileSystemFile: DiskEntry,
          FileSystemDirectory: DiskEntry,
          cacheDirectory: 'file:///cache/',
          documentDirectory: 'file:///documents/',
        },
      },
    ),
  };
}
