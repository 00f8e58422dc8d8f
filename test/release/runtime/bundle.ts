import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync, utimesSync } from 'node:fs';
import { SourceMap } from 'node:module';
import { dirname, join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { Script } from 'node:vm';
import { ROOT } from '../../../dev/scripts/script';
import type { Platform } from './device';

const ENTRY_FILE = 'test/release/entry.js';
const SCRIPT_NAME = 'index.bundle';
const SCRIPT_LOCATION = /index\.bundle:(\d+):(\d+)/g;

/** The inputs of a bundle that its source map does not list. */
const CONFIG_FILES = [
  'babel.config.js',
  'metro.config.js',
  'node_modules/.package-lock.json',
];

const scripts = new Map<Platform, Script>();

const getBundlePath = (platform: Platform) =>
  join(ROOT, `.cache/release/${platform}.js`);

const readSourceMap = (platform: Platform) =>
  JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8'));

function isUpToDate(platform: Platform): boolean {
  const statFile = (path: string) =>
    statSync(resolve(ROOT, path), { throwIfNoEntry: false });
  const builtAtMs = statFile(`${getBundlePath(platform)}.map`)?.mtimeMs;
  if (!builtAtMs) return false;
  const sources: string[] = readSourceMap(platform).sources;
  return [...CONFIG_FILES, ...sources.filter(path => path.startsWith(ROOT))]
    .map(statFile)
    .every(stats => stats && stats.ctimeMs < builtAtMs);
}

/** Builds the release bundle with the flags that Gradle and Xcode use, unless no input has changed. */
export async function buildBundle(platform: Platform): Promise<void> {
  if (isUpToDate(platform)) return;
  console.error(`Bundling for ${platform}…`);
  const startedAt = new Date();
  const bundlePath = getBundlePath(platform);
  mkdirSync(dirname(bundlePath), { recursive: true });
  await promisify(execFile)(
    join(ROOT, 'node_modules/.bin/react-native'),
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      `--entry-file=${ENTRY_FILE}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { cwd: ROOT },
  );
  // A file that is saved during the build must count as newer than the bundle.
  utimesSync(`${bundlePath}.map`, startedAt, startedAt);
}

/** Compiles the output of `buildBundle`, once in a process. */
export function loadBundle(platform: Platform): Script {
  if (!scripts.has(platform)) {
    const code = readFileSync(getBundlePath(platform), 'utf8');
    scripts.set(platform, new Script(code, { filename: SCRIPT_NAME }));
  }
  return scripts.get(platform)!;
}

/** Returns the path of each module's source file, indexed by Metro's module id. */
export function listModulePaths(platform: Platform): string[] {
  const sources: string[] = readSourceMap(platform).sources;
  const paths = sources.map(path => relative(ROOT, path));
  // The source map lists the polyfills, and then the modules in the order of their ids.
  return paths.slice(paths.indexOf(ENTRY_FILE));
}

/** Replaces each bundle location in `text` with its source file and line. */
export function symbolicateText(text: string, platform: Platform): string {
  let sourceMap: SourceMap | undefined;
  return text.replace(SCRIPT_LOCATION, (location, line, column) => {
    sourceMap ??= new SourceMap(readSourceMap(platform));
    const origin = sourceMap.findOrigin(Number(line), Number(column));
    return 'fileName' in origin
      ? `${relative(ROOT, origin.fileName)}:${origin.lineNumber}`
      : location;
  });
}
