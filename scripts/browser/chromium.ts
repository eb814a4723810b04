import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Launches the Chromium named by CHROMIUM_PATH, or else the one on PATH. */
export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic'],
};
