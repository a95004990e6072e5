import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import type { Pattern } from '@/types/report.types';

import { Section } from './Section';

export function PatternsCard({ patterns }: { patterns: Pattern[] }) {
  const { t } = useTranslation();
  return (
    <Card testID="report-patterns">
      <Words variant="heading">{t('report.patterns.title')}</Words>
      {patterns.map(({ name, examples, tip }) => (
        <Section key={tip} title={name}>
          <Words variant="caption" tone="quiet">
            {examples.join('\n')}
          </Words>
          <Words>{tip}</Words>
        </Section>
      ))}
    </Card>
  );
}
