import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Starts the headless Chromium on `PATH`, with software WebGL for Skia. */
export async function launchChromium(
  extraArguments: readonly string[] = [],
): Promise<Browser> {
  const executablePath = PROGRAM_NAMES.map(name =>
    which.sync(name, { nothrow: true }),
  ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${PROGRAM_NAMES.join(', ')} was found on PATH; install Chromium`,
    );
  }
  return chromium.launch({
    executablePath,
    args: [
      '--enable-unsafe-swiftshader',
      '--disable-gpu-compositing',
      ...extraArguments,
    ],
  });
}
