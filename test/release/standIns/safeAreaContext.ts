import { WINDOW } from '../runtime/device';

export default function createSafeAreaContext() {
  const initialWindowMetrics = {
    insets: { top: 24, right: 0, bottom: 16, left: 0 },
    frame: { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height },
  };
  return {
    RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics }) },
  };
}
