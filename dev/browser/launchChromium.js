import { chromium } from 'playwright-core';
import { findExecutable, PrerequisiteError } from '../stack/prerequisites';

export const launchChromium = () => {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    findExecutable(
      'chromium-headless-shell',
      'chromium',
      'chromium-browser',
      'google-chrome',
    );
  if (!executablePath) {
    throw new PrerequisiteError(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH.',
    );
  }
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });
};
