import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findNetworkApis } from './support/networkUsage';
import { getOutputPath, PLATFORMS, PROJECT_ROOT } from './support/project';

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const MAX_BUNDLE_BYTES = 4_800_000;
const SAMPLE_COUNT = 98;

/** Returns the project-relative paths of the bundled modules outside node_modules. */
function listFirstPartyModules(platform) {
  const { sources } = JSON.parse(readFileSync(getOutputPath(platform, 'bundle.map'), 'utf8'));
  // Metro writes files as '/<path from the project root>' and virtual modules without the slash.
  return sources
    .filter((source) => source.startsWith('/') && !source.startsWith('/node_modules/'))
    .map((source) => source.slice(1));
}

describe.each(PLATFORMS)('the %s production bundle', (platform) => {
  const bundlePath = getOutputPath(platform, 'bundle.hbc');
  const modulePaths = listFirstPartyModules(platform);

  it('is Hermes bytecode', () => {
    expect(readFileSync(bundlePath).readBigUInt64LE()).toBe(HERMES_MAGIC_NUMBER);
  });

  it('is at most 4.8 MB', () => {
    expect(statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });

  it('contains the native tip store adapter', () => {
    expect(modulePaths).toContain('services/tips/nativeTipStore.ts');
  });

  it('contains no module from dev/ or test/', () => {
    expect(modulePaths.filter((modulePath) => /^(dev|test)\//.test(modulePath))).toEqual([]);
  });

  it('contains no first-party module that uses a network API', () => {
    const usages = modulePaths
      .filter((modulePath) => /\.[jt]sx?$/.test(modulePath))
      .flatMap((modulePath) => {
        const sourceText = readFileSync(path.join(PROJECT_ROOT, modulePath), 'utf8');
        return findNetworkApis(modulePath, sourceText).map((api) => `${modulePath}: ${api}`);
      });
    expect(usages).toEqual([]);
  });
});

describe('the Android raw resources', () => {
  // Android resource names drop punctuation, so two source files can overwrite each other.
  it('include 98 samples with distinct content', () => {
    const rawDirectory = getOutputPath('android', 'assets', 'raw');
    const hashes = readdirSync(rawDirectory)
      .filter((fileName) => fileName.endsWith('.mp3'))
      .map((fileName) => readFileSync(path.join(rawDirectory, fileName)))
      .map((content) => createHash('sha256').update(content).digest('hex'));
    expect(new Set(hashes).size).toBe(SAMPLE_COUNT);
  });
});
