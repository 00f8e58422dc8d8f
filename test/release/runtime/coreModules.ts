// The native modules of React Native itself. Under Jest, its preset supplies them.
import { version } from 'react-native/package.json';
import {
  createNoOps,
  EMITTER_METHODS,
  type NativeModules,
  WINDOW,
} from './device';
import type { Host } from './host';
import type { Callback } from './realm';
import { FRAME_MS } from './scheduling';

interface Exception {
  message: string;
  stack: {
    methodName: string;
    file: string;
    lineNumber: number;
    column: number;
  }[];
}

interface Animation {
  frames?: number[];
  iterations?: number;
  toValue?: number;
}

const ENDLESS_ITERATIONS = -1;

const [major, minor, patch] = version.split('.').map(Number);

const createGetter = (value: unknown) => (callback: Callback) =>
  callback(value);

function createAnimatedModule({ loop }: Host) {
  return {
    ...EMITTER_METHODS,
    ...createNoOps(
      'addAnimatedEventToView',
      'connectAnimatedNodes',
      'connectAnimatedNodeToView',
      'createAnimatedNode',
      'disconnectAnimatedNodeFromView',
      'disconnectAnimatedNodes',
      'dropAnimatedNode',
      'extractAnimatedNodeOffset',
      'finishOperationBatch',
      'flattenAnimatedNodeOffset',
      'getValue',
      'removeAnimatedEventFromView',
      'restoreDefaultValues',
      'setAnimatedNodeOffset',
      'setAnimatedNodeValue',
      'startListeningToAnimatedNodeValue',
      'startOperationBatch',
      'stopAnimation',
      'stopListeningToAnimatedNodeValue',
      'updateAnimatedNodeConfig',
    ),
    startAnimatingNode(
      _animationId: number,
      _nodeTag: number,
      { frames = [], iterations, toValue }: Animation,
      onEnd: Callback,
    ) {
      if (iterations === ENDLESS_ITERATIONS) return;
      const result = { finished: true, value: toValue };
      loop.setTimer(() => onEnd(result), frames.length * FRAME_MS);
    },
  };
}

function createAndroidModules(host: Host): NativeModules {
  return {
    PlatformConstants: {
      getConstants: () => ({
        reactNativeVersion: { major, minor, patch },
        Version: 34,
        Release: '14',
        uiMode: 'normal',
      }),
    },
    SourceCode: {
      getConstants: () => ({ scriptURL: 'assets://index.android.bundle' }),
    },
    NativeAnimatedModule: createAnimatedModule(host),
    DeviceEventManager: createNoOps('invokeDefaultBackPressHandler'),
    SoundManager: createNoOps('playTouchSound'),
    AccessibilityInfo: {
      ...createNoOps('announceForAccessibility', 'setAccessibilityFocus'),
      isReduceMotionEnabled: createGetter(false),
      isTouchExplorationEnabled: createGetter(false),
    },
  };
}

function createIosModules(host: Host): NativeModules {
  return {
    PlatformConstants: {
      getConstants: () => ({
        reactNativeVersion: { major, minor, patch },
        osVersion: '18.0',
        systemName: 'iOS',
        interfaceIdiom: 'phone',
      }),
    },
    SourceCode: {
      getConstants: () => ({ scriptURL: 'file:///app/main.jsbundle' }),
    },
    NativeAnimatedTurboModule: createAnimatedModule(host),
    KeyboardObserver: EMITTER_METHODS,
    ModalManager: EMITTER_METHODS,
    AccessibilityManager: {
      ...createNoOps(
        'announceForAccessibility',
        'announceForAccessibilityWithOptions',
        'setAccessibilityFocus',
      ),
      getCurrentReduceMotionState: createGetter(false),
      getCurrentVoiceOverState: createGetter(false),
      getCurrentPrefersCrossFadeTransitionsState: createGetter(false),
    },
  };
}

export function createCoreModules(host: Host): NativeModules {
  const isAndroid = host.device.platform === 'android';
  return {
    ...(isAndroid ? createAndroidModules(host) : createIosModules(host)),
    DeviceInfo: {
      getConstants: () => ({
        Dimensions: { window: WINDOW, screen: WINDOW },
        isEdgeToEdge: true,
      }),
    },
    I18nManager: {
      getConstants: () => ({
        isRTL: false,
        doLeftAndRightSwapInRTL: true,
        localeIdentifier: 'en_IN',
      }),
    },
    AppState: {
      ...EMITTER_METHODS,
      getConstants: () => ({ initialAppState: 'active' }),
      getCurrentAppState: createGetter({ app_state: 'active' }),
    },
    Appearance: {
      ...EMITTER_METHODS,
      getColorScheme: () => 'light',
      setColorScheme() {},
    },
    StatusBarManager: {
      ...EMITTER_METHODS,
      ...createNoOps('setStyle', 'setHidden', 'setColor', 'setTranslucent'),
      setNetworkActivityIndicatorVisible() {},
      getConstants: () => ({ HEIGHT: 24, DEFAULT_BACKGROUND_COLOR: 0 }),
    },
    ImageLoader: {},
    ExceptionsManager: {
      reportException({ message, stack }: Exception) {
        const frames = stack.map(
          ({ methodName, file, lineNumber, column }) =>
            `    at ${methodName} (${file}:${lineNumber}:${column})`,
        );
        host.reportFault([message, ...frames].join('\n'));
      },
    },
  };
}
