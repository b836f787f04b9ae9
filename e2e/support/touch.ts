import type { Locator } from '@playwright/test';

/** Drags a real finger from near an element's left edge. By default that is a full swipe right. */
export async function swipe(
  target: Locator,
  { right, down = 0 }: { right?: number; down?: number } = {},
) {
  // A trial waits until the element is in view, still and uncovered.
  await target.hover({ trial: true });
  const box = await target.boundingBox();
  const across = right ?? box.width - 48;
  const [x, y] = [box.x + 28, box.y + box.height / 2];
  const device = await target.page().context().newCDPSession(target.page());
  const touch = (type, touchPoints) =>
    device.send('Input.dispatchTouchEvent', { type, touchPoints });
  const steps = 8;
  await touch('touchStart', [{ x, y }]);
  for (let step = 1; step <= steps; step++) {
    await touch('touchMove', [{ x: x + (across * step) / steps, y: y + (down * step) / steps }]);
  }
  await touch('touchEnd', []);
  await device.detach();
}
