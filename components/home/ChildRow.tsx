import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { diagnosticStatus } from '@/components/child/diagnosticStatus';
import { ChildAvatar } from '@/components/common/ChildAvatar';
import { ListRow } from '@/components/common/ListRow';
import { Words } from '@/components/common/Words';
import type { ChildSummary } from '@/types/records.types';
import { formatDay } from '@/utils/dates';

export function ChildRow({ child }: { child: ChildSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      testID={`child-${child.id}`}
      leading={<ChildAvatar avatarKey={child.avatarKey} />}
      title={child.nickname}
      detail={`${t(`common.years.${child.schoolYear}`)} · ${diagnosticStatus(child)}`}
      onPress={() => navigation.navigate('ChildOverview', { childId: child.id })}
    >
      <Words variant="caption" tone="quiet">
        {child.lastActivityAt
          ? t('home.lastActivity', { day: formatDay(child.lastActivityAt) })
          : t('home.noActivity')}
      </Words>
    </ListRow>
  );
}
