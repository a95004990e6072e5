import type { ActivityContent } from '@/types/activity.types';

import { Pictures } from './Picture';

/** The story, lyrics or text that the exercises are about. */
export function Reading({ content }: { content: ActivityContent }) {
  switch (content.type) {
    case 'game':
      return null;
    case 'book':
      return (
        <div className="book">
          {content.pages.map(({ pictures, text }, index) => (
            <div key={index} className="scene">
              <Pictures of={pictures} />
              <p>{text}</p>
            </div>
          ))}
        </div>
      );
    case 'song':
      return (
        <div className="reading song">
          {content.lines.map(({ syllables }, index) => (
            <p key={index}>{syllables.map(({ text }) => text).join('')}</p>
          ))}
        </div>
      );
    case 'text':
      return (
        <div className="reading text">
          <Pictures of={content.pictures} />
          <small>{content.genre}</small>
          {content.paragraphs.map(({ text }, index) => (
            <p key={index}>{text}</p>
          ))}
        </div>
      );
  }
}
