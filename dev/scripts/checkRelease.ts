import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { dependencies } from '../../package.json';
import { ROOT, runScript, scratchFolder } from './script';

// Checks all that can be checked of a phone release with Node alone.

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const MAX_BYTECODE_MB = 10;

const library = (path: string): string => join(ROOT, 'node_modules', path);
const REACT_NATIVE = library('.bin/react-native');
const HERMESC = library(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

const run = (program: string, ...args: string[]): string =>
  execFileSync(program, args, { cwd: ROOT, encoding: 'utf8', stdio: 'pipe' });
const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

function autolinkingProblems(): string[] {
  const linked = JSON.parse(run(REACT_NATIVE, 'config')).dependencies;
  const native = Object.keys(dependencies).filter(
    name => name !== 'react-native' && existsSync(library(`${name}/android`)),
  );
  console.log(`autolinking: ${native.length} native libraries`);
  return native.flatMap(name =>
    PLATFORMS.filter(platform => !linked[name]?.platforms[platform]).map(
      platform => `${name} is not linked on ${platform}`,
    ),
  );
}

function codegenProblems(platform: Platform, folder: string): string[] {
  run(
    process.execPath,
    library('react-native/scripts/generate-codegen-artifacts.js'),
    `--path=${ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`,
  );
  const generated = readdirSync(folder, { recursive: true }).join();
  const specs: string[] = Object.keys(dependencies).flatMap(
    name => readJson(library(`${name}/package.json`)).codegenConfig?.name ?? [],
  );
  console.log(`${platform}: codegen for ${specs.length} libraries`);
  return specs
    .filter(spec => !generated.includes(spec))
    .map(spec => `Codegen made nothing for ${spec} on ${platform}`);
}

function bundleProblems(platform: Platform, folder: string): string[] {
  const bundle = join(folder, 'index.bundle');
  // As Gradle and Xcode do it: Hermes needs no minifying.
  run(
    REACT_NATIVE,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  // With a source map, debug data stays out of the bytecode.
  run(
    HERMESC,
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bundle}.hbc`,
    bundle,
  );

  const sources: string[] = readJson(`${bundle}.map`).sources;
  const bytecodeMb = statSync(`${bundle}.hbc`).size / 1e6;
  console.log(
    `${platform}: ${sources.length} modules, ${bytecodeMb.toFixed(1)} MB of Hermes bytecode`,
  );
  const problems = sources
    .map(source => relative(ROOT, resolve(ROOT, source)))
    .filter(source => /^(dev|test)\//.test(source))
    .map(source => `${source} is in the ${platform} release`);
  if (bytecodeMb >= MAX_BYTECODE_MB)
    problems.push(
      `The ${platform} bytecode is not under ${MAX_BYTECODE_MB} MB`,
    );
  return problems;
}

runScript(async () => {
  const problems = autolinkingProblems();
  for (const platform of PLATFORMS) {
    const folder = scratchFolder(`release-${platform}`);
    problems.push(
      ...codegenProblems(platform, folder),
      ...bundleProblems(platform, folder),
    );
  }
  problems.forEach(problem => console.error(problem));
  return problems.length > 0 ? 1 : 0;
});
