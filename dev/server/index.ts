import type { Plugin } from 'vite';

/** The routes that the browser's stand-ins call, on the dev server and the preview server alike. */
export function standInRoutes(): Plugin[] {
  return [];
}
