import { t } from '@/utils/i18n';

export const NAME_LIMITS = { nickname: 30, className: 40, displayName: 60 } as const;

/** A name as typed or pasted, less stray spaces and invisible characters. */
export function cleanName(typed: string): string {
  return typed
    .normalize()
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060]/g, '')
    .replace(/[\s\u0000-\u001f]+/g, ' ')
    .trim();
}

/** What is wrong with a name, if anything. Counts code points, as the database does. */
export function nameProblem(typed: string, limit: number): string | undefined {
  const { length } = [...cleanName(typed)];
  if (length === 0) return t('common.nameMissing');
  return length > limit ? t('common.nameTooLong', { limit, length }) : undefined;
}
