/** Checks everything about the phone build that needs neither Xcode nor the Android SDK. */
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { copyProject, runNode, runPrebuild } from './nativeProject';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_ONLY_SOURCE =
  /^\/?(dev|test|e2e|bench)\/|^\/?(app|src)\/.*\.test\.tsx?$|node_modules\/(maplibre-gl|react-native-web)\//;
/** The header that codegen writes for the map library, whose unpatched spec it rejects. */
const MAP_CODEGEN_FILE = 'RNYamapPlusSpec.h';

function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' });
}

function checkBundle(exportDirectory: string, platform: string): void {
  const bundleDirectory = join(exportDirectory, '_expo/static/js', platform);
  const sources = listFiles(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap<string>(
      (name) => JSON.parse(readFileSync(join(bundleDirectory, name), 'utf8')).sources,
    );
  if (!sources.some((source) => /^\/?index\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list index.tsx, so it cannot be checked`);
  }
  const leakedSources = sources.filter((source) => DEVELOPMENT_ONLY_SOURCE.test(source));
  if (leakedSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code:\n${leakedSources.join('\n')}`);
  }
  console.log(`${platform} bundle: ${sources.length} modules, none of them development code`);
}

const projectDirectory = copyProject();
try {
  runPrebuild(projectDirectory);
  console.log('prebuild: generated ios/ and android/');

  const codegenDirectory = join(projectDirectory, 'codegen');
  const codegenScript = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  runNode(projectDirectory, [codegenScript, '-p', '.', '-t', 'all', '-o', codegenDirectory]);
  if (!listFiles(codegenDirectory).some((name) => name.endsWith(MAP_CODEGEN_FILE))) {
    throw new Error(`React Native codegen did not write ${MAP_CODEGEN_FILE}`);
  }
  console.log('codegen: generated the native interfaces');

  const exportDirectory = join(projectDirectory, 'dist');
  runNode(process.cwd(), [
    'node_modules/expo/bin/cli',
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    exportDirectory,
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ]);
  PLATFORMS.forEach((platform) => checkBundle(exportDirectory, platform));
} finally {
  rmSync(projectDirectory, { recursive: true });
}
