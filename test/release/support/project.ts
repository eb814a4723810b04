import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../../..');
export const PLATFORMS = ['ios', 'android'];

/** Resolves `segments` in the temporary directory that globalSetup.ts fills. */
export function getOutputPath(...segments) {
  return path.join(process.env.RELEASE_OUTPUT_DIRECTORY, ...segments);
}

export function readPrebuildFile(relativePath) {
  return readFileSync(getOutputPath('prebuild', relativePath), 'utf8');
}

/** Runs the Expo CLI offline and returns its standard output. */
export function runExpo(args, workingDirectory = PROJECT_ROOT) {
  return runScript('expo/bin/cli', args, workingDirectory);
}

/** Runs an expo-modules-autolinking `command` for `platform` ('apple' or 'android'). */
export function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runScript('expo/bin/autolinking', args, PROJECT_ROOT));
}

function runScript(scriptId, args, workingDirectory) {
  return execFileSync(process.execPath, [require.resolve(scriptId), ...args], {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
