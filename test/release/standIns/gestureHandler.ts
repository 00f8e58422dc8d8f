import { createNoOps, EMITTER_METHODS } from '../runtime/device';

export default function createGestureHandler() {
  return {
    RNGestureHandlerModule: {
      ...EMITTER_METHODS,
      ...createNoOps(
        'attachGestureHandler',
        'configureRelations',
        'createGestureHandler',
        'dropGestureHandler',
        'flushOperations',
        'setGestureHandlerConfig',
        'setReanimatedAvailable',
        'updateGestureHandlerConfig',
      ),
      getModuleId: () => 0,
      installUIRuntimeBindings: () => true,
    },
  };
}
