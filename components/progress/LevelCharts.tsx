import { levelHistory } from '@shared/rules/workingLevel';
import { AREA_KEYS } from '@shared/vocabulary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Words } from '@/components/common/Words';
import type { ChildRecord } from '@/types/records.types';
import { formatDay } from '@/utils/dates';

import { LevelTimeline } from './LevelTimeline';

/** A chart per area on one time axis, since six lines over four levels would hide each other. */
export function LevelCharts({ record }: { record: ChildRecord }) {
  const { t } = useTranslation();
  const history = levelHistory(record);
  const times = [new Date().getTime(), ...history.map(({ at }) => Date.parse(at))];
  const [from, until] = [Math.min(...times), Math.max(...times)];
  return (
    <Card>
      <Words variant="heading">{t('progress.levels')}</Words>
      <Row style={{ justifyContent: 'space-between' }}>
        <Words variant="caption" tone="quiet">
          {formatDay(new Date(from))}
        </Words>
        <Words variant="caption" tone="quiet">
          {t('progress.today')}
        </Words>
      </Row>
      {AREA_KEYS.map((areaKey) => {
        const points = history.filter((point) => point.areaKey === areaKey);
        return (
          <View key={areaKey} testID={`timeline-${areaKey}`}>
            <Words variant="captionStrong">{t(`common.areas.${areaKey}`)}</Words>
            {points.length > 0 ? (
              <LevelTimeline points={points} from={from} until={until} />
            ) : (
              <Words variant="caption" tone="quiet">
                {t('common.notAssessed')}
              </Words>
            )}
          </View>
        );
      })}
      <Words variant="caption" tone="quiet">
        {t('progress.legend')}
      </Words>
    </Card>
  );
}
