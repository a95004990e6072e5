import { rulerFor, textHeight } from './measure';
import type { Stage } from './stage';

export const READING_PADDING = 8;

const ROOMINESS = [1, 0.8, 0.6, 0.4, 0.2];

/** The largest letters and pictures with which a page fits, or the smallest if it has to scroll. */
export function layoutReading(paragraphs: string[], pictures: number, { width, height, scale }: Stage) {
  function sized(roominess: number) {
    const ruler = rulerFor(roominess, scale);
    const font = ruler(19, 30);
    const picture =
      pictures && Math.min(ruler(64, 190), (width - READING_PADDING) / pictures - READING_PADDING);
    const needed = paragraphs.reduce(
      (sum, text) => sum + textHeight(text, font, width - 2 * READING_PADDING) + READING_PADDING,
      picture && picture + 3 * READING_PADDING,
    );
    return { font, picture, fits: needed <= height };
  }
  return ROOMINESS.map(sized).find(({ fits }) => fits) ?? sized(0);
}
