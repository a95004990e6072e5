import { join } from 'node:path';

export interface MediaFolders {
  media: string;
  recordings: string;
}

const content = join(__dirname, '../../content');

export const CONTENT_FOLDERS: MediaFolders = {
  media: join(content, 'media'),
  recordings: join(content, 'recordings'),
};
