import { AREA_KEYS } from '@shared/vocabulary';
import { useTranslation } from 'react-i18next';

import { AreaLevelBar } from '@/components/common/Bars';
import { Card } from '@/components/common/Card';
import { Words } from '@/components/common/Words';
import type { Report } from '@/types/report.types';

export function LevelChart({ report: { areas, scale } }: { report: Report }) {
  const { t } = useTranslation();
  return (
    <Card testID="report-chart" style={{ gap: 12 }}>
      <Words variant="heading">{t('report.chart')}</Words>
      {AREA_KEYS.map((key) => (
        <AreaLevelBar key={key} areaKey={key} level={areas.find(({ areaKey }) => areaKey === key)?.level} />
      ))}
      <Words variant="caption" tone="quiet">
        {scale}
      </Words>
    </Card>
  );
}
