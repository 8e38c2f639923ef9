import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../hooks/useWords';
import { CORNER, NIGHT, SPACE, useIsNarrow } from '../theme';
import type { Loadable } from '../utils/loadable';
import { Stack } from './layout';
import { Glyph, type Icon } from './symbols';
import { Text } from './Text';
import { Touch, type Press } from './Touch';

interface Content {
  title: string;
  facts?: string;
  /** Give one of these two. */
  onPress?: Press;
  trailing?: ReactNode;
}

interface Props<T> {
  icon: Icon;
  label: string;
  read: Loadable<T>;
  content: (data: T) => Content;
}

/** One line of the translucent card in Home's header. It loads and fails alone. */
export function HeaderLine<T>({ icon, label, read: { data, error, refetch }, content }: Props<T>) {
  const { t, show } = useWords('common');
  const isNarrow = useIsNarrow();
  const waiting: Content = error
    ? { title: t('retry'), facts: show.problem(error), onPress: refetch }
    : { title: `${t('loading')}…` };
  const { title, facts, onPress, trailing } = data === undefined ? waiting : content(data);
  const inside = (
    <>
      {!(trailing && isNarrow) && (
        <View style={styles.well}>
          <Glyph icon={icon} ink="pale" />
        </View>
      )}
      <Stack gap="none" grow>
        <Text kind="small" ink="pale">
          {label}
        </Text>
        <Text kind="strong" ink="onSolid">
          {title}
        </Text>
        {facts ? (
          <Text kind="small" ink="pale">
            {facts}
          </Text>
        ) : null}
      </Stack>
      {trailing ?? (onPress && <Glyph icon={ChevronRight} ink="pale" />)}
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} style={styles.line}>
      {inside}
    </Touch>
  ) : (
    <View aria-busy={data === undefined} style={styles.line}>
      {inside}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: NIGHT.glassEdge,
  },
  well: {
    width: 40,
    height: 40,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: NIGHT.glass,
  },
});
