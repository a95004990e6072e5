import { StyleSheet } from 'react-native';

import { useStage } from '@/hooks/useStage';

import { Bob } from './Bob';
import { Drawing } from './CatalogPicture';

export function SolvedStar() {
  const { scale } = useStage();
  return (
    <Bob testID="solved" distance={20 * scale} times={3} style={styles.star}>
      <Drawing name="star" size={120 * scale} />
    </Bob>
  );
}

const styles = StyleSheet.create({
  star: { position: 'absolute', top: '6%', right: 0, pointerEvents: 'none' },
});
