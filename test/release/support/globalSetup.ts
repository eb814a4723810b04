import { cpSync, mkdirSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { main as entryFile } from '../../../package.json';
import removeOutputDirectory from './globalTeardown';
import { getOutputPath, PLATFORMS, PROJECT_ROOT, runExpo } from './project';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets/images', 'modules', 'plugins'];

// Prebuild writes ios/ and android/ into its project root, so it runs on a copy.
function generateNativeProjects() {
  const copyRoot = getOutputPath('prebuild');
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(copyRoot, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(copyRoot, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], copyRoot);
}

// Unlike `export`, `export:embed` names the assets as the native builds do.
function exportBundle(platform) {
  mkdirSync(getOutputPath(platform));
  runExpo([
    'export:embed',
    '--bytecode',
    ...['--dev', 'false'],
    ...['--platform', platform],
    ...['--entry-file', entryFile],
    ...['--bundle-output', getOutputPath(platform, 'bundle.hbc')],
    ...['--sourcemap-output', getOutputPath(platform, 'bundle.map')],
    ...['--assets-dest', getOutputPath(platform, 'assets')],
  ]);
}

export default function buildReleaseOutputs() {
  process.env.RELEASE_OUTPUT_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'earspan-release-'));
  try {
    generateNativeProjects();
    PLATFORMS.forEach(exportBundle);
  } catch (error) {
    // Jest skips globalTeardown when globalSetup throws.
    removeOutputDirectory();
    throw error;
  }
}
