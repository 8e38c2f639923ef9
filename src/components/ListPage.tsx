import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useWords } from '../hooks/useWords';
import { SPACE } from '../theme';
import type { Loadable } from '../utils/loadable';
import { Button } from './Button';
import { Stack } from './layout';
import { PageFrame, usePageScrolling, type PageProps } from './Page';
import { Blank, Loaded, type BlankProps } from './states';

interface Props<Item> extends PageProps {
  read: Loadable<readonly Item[]>;
  row: (item: Item, index: number) => ReactElement | null;
  empty: BlankProps | null;
  /** Scrolls with the list, above its first row. */
  above?: ReactNode;
  /** Rows touch, as on a roster. */
  dense?: boolean;
  /** How many rows fill the first screen. Lower it for tall rows or a tall `above`. */
  initialRowCount?: number;
}

const Spacer = () => <View style={styles.spacer} />;

/** A page that is one list. It draws only the rows in view, and fetches the next page near the end. */
export function ListPage<Item extends { id: string }>({
  read,
  row,
  empty,
  above,
  dense,
  initialRowCount = dense ? 13 : 8,
  ...frame
}: Props<Item>) {
  const { t } = useWords('common');
  // A list that combines several reads can have a next page before it has data.
  const loadMore = read.data && read.loadMore;
  return (
    <PageFrame {...frame}>
      <FlatList
        {...usePageScrolling(frame.wide)}
        data={read.data}
        renderItem={({ item, index }) => row(item, index)}
        keyExtractor={(item) => item.id}
        initialNumToRender={initialRowCount}
        // The default batch of 10 blocks taps and responses on a slow phone.
        maxToRenderPerBatch={5}
        windowSize={5}
        onEndReached={loadMore}
        ItemSeparatorComponent={dense ? null : Spacer}
        ListHeaderComponent={
          above ? (
            <Stack gap="lg" style={styles.above}>
              {above}
            </Stack>
          ) : null
        }
        ListEmptyComponent={
          <View>
            <Loaded read={read}>{() => !loadMore && empty && <Blank {...empty} />}</Loaded>
          </View>
        }
        ListFooterComponent={loadMore ? <Button kind="quiet" label={t('more')} onPress={loadMore} /> : null}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ spacer: { height: 10 }, above: { paddingBottom: SPACE.md } });
