import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { MediaRef } from '@/types/question.types';

import { CONTENT_FOLDERS } from '../content/paths';

function greyOf(hex: string): string {
  const digits = hex.length === 3 ? hex.replace(/./g, '$&$&') : hex;
  const channel = (at: number) => parseInt(digits.slice(at, at + 2), 16) / 255;
  const luma = 0.299 * channel(0) + 0.587 * channel(2) + 0.114 * channel(4);
  return Math.round(255 * luma)
    .toString(16)
    .padStart(2, '0')
    .repeat(3);
}

/** The colours are rewritten because a CSS filter would turn the drawing into a heavy bitmap. */
export function Picture({ of }: { of: MediaRef }) {
  const svg = readFileSync(join(CONTENT_FOLDERS.media, of), 'utf8').replace(
    /(?<=(?:fill|stroke|color)=")#([0-9a-f]{6}|[0-9a-f]{3})(?=")/gi,
    (_, hex: string) => `#${greyOf(hex)}`,
  );
  return <img alt="" src={`data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`} />;
}

export function Pictures({ of }: { of: MediaRef[] }) {
  return (
    <div className="pictures">
      {of.map((picture, index) => (
        <Picture key={index} of={picture} />
      ))}
    </div>
  );
}
