// Builds each platform's release bundle, and checks its contents and its size as Hermes bytecode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

import { runReactNativeCli } from './runReactNativeCli';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_MB = 8;
const DEVELOPMENT_PATH_PATTERN = /^(dev|test|e2e|bench)\/|^src\/.*\.test\./;
const HERMESC_HOST = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_HOST}-bin/hermesc`;

function buildBundle(platform: string): string {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // Metro's cache key omits babel.config.js, so release builds reset the cache.
    '--reset-cache',
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  return bundlePath;
}

function checkSources(bundlePath: string) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  for (const source of sources) {
    const path = relative('.', source);
    assert.doesNotMatch(path, DEVELOPMENT_PATH_PATTERN, `${bundlePath} contains ${path}`);
  }
}

function checkBytecodeSize(bundlePath: string) {
  const bytecodePath = `${bundlePath}.hbc`;
  // As in a release build, -output-source-map moves the debug information out of the bytecode.
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  execFileSync(HERMESC_PATH, [...flags, '-out', bytecodePath, bundlePath]);
  const sizeMb = statSync(bytecodePath).size / 1_000_000;
  console.log(`${bytecodePath}: ${sizeMb.toFixed(2)} MB`);
  assert.ok(sizeMb <= MAX_BYTECODE_MB, `${bytecodePath} must be at most ${MAX_BYTECODE_MB} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = buildBundle(platform);
  checkSources(bundlePath);
  checkBytecodeSize(bundlePath);
}
