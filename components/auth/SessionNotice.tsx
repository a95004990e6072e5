import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useSession } from '@/core/session';

/** Says why the adult was signed out. */
export function SessionNotice() {
  const { t } = useTranslation();
  const notice = useSession((session) => session.notice);
  return notice && <Notice message={t(`auth.notices.${notice}`)} />;
}
