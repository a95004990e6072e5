import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { space } from '@/utils/tokens';

import { pageColumn } from './Page';

/** The body of a `<Page scroll={false}>`: draws only the rows near the screen, however many there are. */
export function PageList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      tabIndex={0}
      initialNumToRender={8}
      windowSize={5}
      contentContainerStyle={[pageColumn, styles.content]}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.s, paddingBottom: space.l },
  header: { gap: space.m },
});
