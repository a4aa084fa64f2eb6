import { type Browser, chromium } from 'playwright-core';
import { findExecutable } from './executables';

/**
 * Launches the installed Chromium headless, with software WebGL so that maps render.
 * @param options.hasGpuCompositing costs more CPU, but keeps compositing off the page's main thread.
 */
export function launchBrowser({ hasGpuCompositing = false } = {}): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH || findExecutable('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromium.launch({
    executablePath,
    args: [
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      ...(hasGpuCompositing ? [] : ['--disable-gpu-compositing']),
      '--disable-quic',
    ],
  });
}
