import { countOf } from '#domain/text';

const RING_COUNT = 3;

/** The radii of the rings around an area's centre, which give a sense of distance with no tiles. */
export function ringsMetres(radiusKm: number): number[] {
  return Array.from(
    { length: RING_COUNT },
    (_, ring) => (radiusKm * 1000 * (ring + 1)) / RING_COUNT,
  );
}

export function dinnersLabel(count: number): string {
  return countOf(count, 'dinner');
}

/** A pin or a cluster, the same on either map: a bowl for one dinner, else their number. */
export function dinnersMark(count: number): HTMLElement {
  const element = mark('map-dinners');
  if (count > 1) element.textContent = String(count);
  element.role = 'img';
  element.ariaLabel = dinnersLabel(count);
  return element;
}

export function centreMark(): HTMLElement {
  return mark('map-centre');
}

function mark(className: string): HTMLElement {
  return Object.assign(document.createElement('span'), { className });
}
