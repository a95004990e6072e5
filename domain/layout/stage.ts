import type { Size } from './measure';

/** Child mode's frame on a 360 by 640 phone. Larger screens scale all of it. */
export const FRAME = { header: 60, margin: 16, gap: 8, action: 64, actionColumn: 88 } as const;

const MAX_SCALE = 1.8;

/** The room between the header and the action buttons. */
export interface Stage extends Size {
  scale: number;
  /** The buttons stand in a column on the right. */
  isLandscape: boolean;
}

export function stageFor({ width, height }: Size): Stage {
  const isLandscape = width > height;
  const fit = Math.min(Math.min(width, height) / 360, Math.max(width, height) / 640);
  const scale = Math.min(Math.max(fit, 1), MAX_SCALE);
  const { header, margin, gap, action, actionColumn } = FRAME;
  return {
    scale,
    isLandscape,
    width: Math.floor(width - (2 * margin + (isLandscape ? actionColumn + margin : 0)) * scale),
    height: Math.floor(height - (header + gap + (isLandscape ? 0 : action + margin)) * scale),
  };
}
