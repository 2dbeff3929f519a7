/**
 * Runs the steps of a release build that need no platform SDK.
 * Usage: npm run check:release -- [ios] [android]
 */
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_MEGABYTES = 14;
const METRO_WORKER_COUNT = 2;
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function runTool(command: string, args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8', maxBuffer: Infinity });
}

/** Returns the names of the packages that `pod install` or Gradle would link. */
function listLinkedPackages(platform: string): string[] {
  const runAutolinking = (command: string) =>
    JSON.parse(
      runTool('expo-modules-autolinking', [
        command,
        '--json',
        '--platform',
        platform,
      ]),
    );
  const expoModules: { packageName: string }[] =
    runAutolinking('resolve').modules;
  return [
    ...Object.keys(runAutolinking('react-native-config').dependencies),
    ...expoModules.map(({ packageName }) => packageName),
  ];
}

/** Returns the paths of the bundle's modules, relative to the project. */
function buildBundle(platform: string, bundlePath: string): string[] {
  runTool('react-native', [
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    // Native builds leave minification to Hermes.
    '--minify=false',
    `--platform=${platform}`,
    `--max-workers=${METRO_WORKER_COUNT}`,
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources.map(source => path.relative('.', source));
}

function findUnlinkedPackages(
  platform: string,
  modulePaths: string[],
): string[] {
  const linkedPackages = listLinkedPackages(platform);
  return Object.keys(dependencies).filter(
    name =>
      readdirSync(`node_modules/${name}`).includes(platform) &&
      modulePaths.some(modulePath =>
        modulePath.startsWith(`node_modules/${name}/`),
      ) &&
      !linkedPackages.includes(name),
  );
}

function checkBytecode(bundlePath: string): string[] {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(
      `Skipped the bytecode check: hermesc has no Linux build for ${process.arch}`,
    );
    return [];
  }
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of both release builds; the source map takes the debug information.
  runTool(HERMES_COMPILER, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${megabytes.toFixed(2)} MB`);
  return megabytes > MAX_BYTECODE_MEGABYTES
    ? [`the bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`]
    : [];
}

/** Returns the problems found. A step that cannot run throws. */
function checkPlatform(platform: string): string[] {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/main.jsbundle`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runTool('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const modulePaths = buildBundle(platform, bundlePath);

  return [
    ...findUnlinkedPackages(platform, modulePaths).map(
      name => `${name} is bundled but not linked`,
    ),
    ...modulePaths
      .filter(modulePath => modulePath.startsWith('dev/'))
      .map(modulePath => `${modulePath} is in the release bundle`),
    ...checkBytecode(bundlePath),
  ];
}

const selectedPlatforms = process.argv.slice(2);
for (const platform of selectedPlatforms.length > 0
  ? selectedPlatforms
  : PLATFORMS) {
  for (const problem of checkPlatform(platform)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
