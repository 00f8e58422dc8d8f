import { join } from 'node:path';
import type { PreviewServer, ViteDevServer } from 'vite';
import type { EmulatorPorts } from '../cloud/emulatorAddress';
import { atEnd, ROOT, scratchFolder } from './script';

const configFile = join(ROOT, 'vite.config.mts');

// Vite's notice about a config loader that we do not use would bury the app's address.
process.env.VITE_CONFIG_NATIVE_IGNORE_WARNING = 'true';

function keepUntilEnd(server: PreviewServer | ViteDevServer): string {
  atEnd(() => server.close());
  const address = server.resolvedUrls?.local[0];
  if (!address) throw new Error('The web server has no address.');
  return address;
}

/** Serves the source with live reload until the script ends, and gives its address. */
export async function serveSource(): Promise<string> {
  const { createServer } = await import('vite');
  const server = await createServer({ configFile, clearScreen: false });
  return keepUntilEnd(await server.listen());
}

/** Serves a new production build on a free port until the script ends, and gives its address. */
export async function serveBuild(ports: EmulatorPorts): Promise<string> {
  const { build, preview } = await import('vite');
  const config = {
    configFile,
    logLevel: 'error',
    build: { outDir: scratchFolder('web'), reportCompressedSize: false },
  } as const;
  await build({
    ...config,
    define: { 'import.meta.env.EMULATOR_PORTS': ports },
  });
  return keepUntilEnd(await preview({ ...config, preview: { port: 0 } }));
}
