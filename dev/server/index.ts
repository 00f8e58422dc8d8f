import type { Plugin } from 'vite';
import { serveMedia } from './media';
import { printPdf } from './pdf';
import { route } from './route';

/** The routes that the browser's stand-ins call, on the dev server and the preview server alike. */
export function standInRoutes(): Plugin[] {
  return [route('pdf', printPdf), route('media', serveMedia)];
}
