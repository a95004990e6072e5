import type { LevelPoint } from '@shared/rules/workingLevel';
import { LEVELS } from '@shared/vocabulary';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Text } from 'react-native-svg';

import { usePalette } from '@/hooks/usePalette';
import { formatDay } from '@/utils/dates';
import { font } from '@/utils/tokens';

const ROW_HEIGHT = 18;
const yOf = (level: number) => (4.5 - level) * ROW_HEIGHT;

/** One area's level from `from` to `until`, as steps: a level holds until the next point. */
export function LevelTimeline({
  points,
  from,
  until,
}: {
  points: LevelPoint[];
  from: number;
  until: number;
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const xOf = (time: number) => `${10 + (86 * (time - from)) / Math.max(until - from, 1)}%`;
  const spoken = points.map(({ level, at }) => t('progress.point', { level, day: formatDay(at) })).join(', ');
  return (
    <View accessible role="img" aria-label={spoken}>
      <Svg aria-hidden width="100%" height={ROW_HEIGHT * LEVELS.length}>
        {LEVELS.map((level) => (
          <Fragment key={level}>
            <Text x={0} y={yOf(level) + 4} fill={palette.quiet} fontSize={12} fontFamily={font.adult}>
              {level}
            </Text>
            <Line x1="6%" x2="100%" y1={yOf(level)} y2={yOf(level)} stroke={palette.track} />
          </Fragment>
        ))}
        {points.map(({ at, level, cause }, index) => {
          const next = points[index + 1];
          const [x, y, nextX] = [xOf(Date.parse(at)), yOf(level), xOf(next ? Date.parse(next.at) : until)];
          const ink = { stroke: palette.selectedEdge, strokeWidth: 3, strokeLinecap: 'round' } as const;
          return (
            <Fragment key={index}>
              <Line x1={x} x2={nextX} y1={y} y2={y} {...ink} />
              {next && <Line x1={nextX} x2={nextX} y1={y} y2={yOf(next.level)} {...ink} />}
              <Circle
                cx={x}
                cy={y}
                r={5}
                fill={cause === 'assessment' ? ink.stroke : palette.card}
                {...ink}
              />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}
