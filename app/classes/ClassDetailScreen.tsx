import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassMembers } from '@/components/classes/ClassMembers';
import { ClassSummary } from '@/components/classes/ClassSummary';
import { IconButton } from '@/components/common/Button';
import { Chips } from '@/components/common/Chips';
import { Page } from '@/components/common/Page';
import { Loaded } from '@/components/common/States';
import { useRosterEntry } from '@/hooks/useRosterEntry';
import type { RouteProps } from '@/types/navigation.types';

const VIEWS = ['summary', 'move'] as const;

export function ClassDetailScreen({ navigation, route }: RouteProps<'ClassDetail'>) {
  const { t } = useTranslation();
  const { classId } = route.params;
  const query = useRosterEntry('classes', classId);
  const [view, setView] = useState<(typeof VIEWS)[number]>('summary');
  const Body = view === 'summary' ? ClassSummary : ClassMembers;
  const switcher = (
    <Chips
      strip
      label={t('classes.view')}
      choices={VIEWS.map((value) => ({ value, label: t(`classes.${value}`) }))}
      value={view}
      onChange={setView}
    />
  );
  return (
    <Page
      scroll={false}
      title={query.data?.entry?.name ?? ''}
      action={
        query.data && (
          <>
            <IconButton
              icon="edit-2"
              label={t('classes.edit')}
              onPress={() => navigation.navigate('ClassForm', { classId })}
            />
            <IconButton
              look="main"
              icon="plus"
              label={t('home.addChild')}
              onPress={() => navigation.navigate('ChildForm', { classId })}
            />
          </>
        )
      }
    >
      <Loaded query={query}>
        {({ roster }) => <Body roster={roster} classId={classId} header={switcher} />}
      </Loaded>
    </Page>
  );
}
