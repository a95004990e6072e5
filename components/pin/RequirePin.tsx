import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/common/Page';
import { PageUntilLoaded } from '@/components/common/PageUntilLoaded';
import { useAccount } from '@/hooks/useRecords';

import { NewPin } from './NewPin';

/** Stands in for a page that leads into child mode, until the adult has a PIN to come back with. */
export function RequirePin({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <PageUntilLoaded query={useAccount()}>
      {({ pinHash }) =>
        pinHash ? (
          children
        ) : (
          <Page key="pin" title={t('pin.title')}>
            <NewPin />
          </Page>
        )
      }
    </PageUntilLoaded>
  );
}
