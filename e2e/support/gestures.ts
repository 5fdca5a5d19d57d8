import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 12;
const STEP_DURATION_MS = 16;

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves one finger along each path at the same time, after holding them for `holdMs`. */
export async function dragFingers(
  page: Page,
  paths: { from: Point; to: Point }[],
  holdMs = 0,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) =>
    paths.map(({ from, to }, id) => ({
      id,
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(holdMs);
  // The fingers accelerate from rest, and explicit timestamps keep their velocity on a slow machine.
  const startTime = Date.now();
  for (let step = 1; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints((step / STEP_COUNT) ** 2),
      timestamp: (startTime + step * STEP_DURATION_MS) / 1000,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
