import type { LaunchOptions } from '@playwright/test';
import { copyFileSync, existsSync, mkdirSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

/** Chromium's fake camera reads a JPEG as a video of one frame, given the extension .mjpeg. */
function createCameraFile(): string {
  const cameraPath = resolve('build/camera.mjpeg');
  mkdirSync('build', { recursive: true });
  if (!existsSync(cameraPath))
    copyFileSync('dev/samples/photos/birthday-garden-front.jpg', cameraPath);
  return cameraPath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${createCameraFile()}`,
      // Skia needs WebGL. Everything else is faster without the emulated GPU.
      '--enable-unsafe-swiftshader',
      '--disable-accelerated-2d-canvas',
      '--disable-gpu-compositing',
    ],
  };
}
