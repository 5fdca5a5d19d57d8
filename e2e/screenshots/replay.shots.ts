import { expect, getButton, openApp, test } from '../support/app';
import { saveScreenshots } from '../support/saveScreenshots';

test('viewer', async ({ page }) => {
  await openApp(page, '/?archive=samples');
  await getButton(page, /Granny Edith’s robin/).click();
  await getButton(page, /full screen/i).click();
  await getButton(page, /^Inside/).click();
  await saveScreenshots(page, 'viewer');
  await getButton(page, 'Zoom in').click();
  await saveScreenshots(page, 'viewer-zoomed');
});

test('montage', async ({ page }) => {
  await openApp(page, '/montage?archive=samples&title=Treasured&query={"treasured":true}');
  await getButton(page, 'Pause').click();
  await saveScreenshots(page, 'montage-paused');
  await getButton(page, /^Montage speed/).click();
  await saveScreenshots(page, 'montage-speed');
  await getButton(page, 'Done').click();
  while (await getButton(page, 'Replay').isHidden()) await getButton(page, 'Next photo').click();
  await saveScreenshots(page, 'montage-ended');
});

test('montage without images', async ({ page }) => {
  for (const [name, database] of [
    ['empty', ''],
    ['loading', 'slow'],
    ['error', 'failing'],
  ]) {
    await openApp(page, `/montage?database=${database}&title=Treasured&query={}`);
    await expect(getButton(page, 'Close')).toBeVisible();
    await saveScreenshots(page, `montage-${name}`);
  }
});
