import { useTranslation } from 'react-i18next';

import { Page } from '@/components/common/Page';
import { Words } from '@/components/common/Words';
import { Topic } from '@/components/settings/Topic';
import type { RouteProps } from '@/types/navigation.types';

const PAGES = ['terms', 'privacy', 'credits'] as const;

export function LegalScreen({ route }: RouteProps<'Legal'>) {
  const { t } = useTranslation();
  // On the web the page comes from the address, which anyone can mistype.
  const page = PAGES.find((name) => name === route.params?.page) ?? 'terms';
  return (
    <Page title={t(`legal.${page}.title`)}>
      {t(`legal.${page}.topics`, { returnObjects: true }).map((topic) => (
        <Topic key={topic.title} {...topic} />
      ))}
      {page !== 'credits' && (
        <Words variant="caption" tone="quiet" centered>
          {t('legal.versionLabel')}
        </Words>
      )}
    </Page>
  );
}
