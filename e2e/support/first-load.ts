import type { Page } from '@playwright/test';

/** Has the page note the frame in which its first card appears. Call it before loading. */
export function watchFirstCard(page: Page) {
  return page.addInitScript(() => {
    window.firstCard = new Promise((resolve) => {
      const look = () => {
        const isShown = document
          .querySelector('article')
          ?.checkVisibility({ opacityProperty: true });
        if (isShown) resolve(performance.now());
        else requestAnimationFrame(look);
      };
      look();
    });
  });
}

/** When the first card showed, and the compressed JavaScript that had been asked for by then. */
export function firstLoad(page: Page): Promise<{ ms: number; scriptBytes: number }> {
  return page.evaluate(async () => {
    const ms = await window.firstCard;
    const scriptBytes = performance
      .getEntriesByType('resource')
      .filter(({ name, startTime }) => name.endsWith('.js') && startTime < ms)
      .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0);
    return { ms, scriptBytes };
  });
}
