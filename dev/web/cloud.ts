import type { CloudServices } from '../../src/services/cloudServices';

export function createDevCloud(): CloudServices {
  return {};
}
