import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../hooks/useGoBack';
import { refreshShown } from '../hooks/useRefreshWhenShown';
import { useWords } from '../hooks/useWords';
import { READABLE_WIDTH, SPACE, TABLE_WIDTH, themed, THUMB, usePalette } from '../theme';
import { RoundButton } from './Button';
import { Line, Stack } from './layout';
import { Text } from './Text';

export interface PageProps {
  title: string;
  subtitle?: string;
  /** At the right of the title, such as a RoundButton. */
  actions?: ReactNode;
  /** Stays under the title while the rest scrolls: search, filter chips, a month stepper. */
  toolbar?: ReactNode;
  /** Stays at the bottom: the screen's main action. */
  footer?: ReactNode;
  /** For tables that use a desktop's room. */
  wide?: boolean;
}

// Memoized, because a page re-renders on every keystroke and mark.
const TitleRow = memo(function TitleRow({
  title,
  subtitle,
  actions,
}: Pick<PageProps, 'title' | 'subtitle' | 'actions'>) {
  const styles = useStyles();
  const { t } = useWords('common');
  const goBack = useGoBack();
  return (
    <Line gap="md" style={styles.titleRow}>
      {goBack && <RoundButton icon={ChevronLeft} label={t('back')} onPress={goBack} />}
      <Stack gap="none" grow>
        <Text kind="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text kind="small" ink="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </Line>
  );
});

/** Header and footer around a body that does its own scrolling. */
export function PageFrame({
  title,
  subtitle,
  actions,
  toolbar,
  footer,
  wide,
  children,
}: PageProps & { children: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const goBack = useGoBack();
  const column = [styles.column, wide && styles.wide];
  // A tab's bar already clears the home indicator.
  const clearance = { paddingBottom: goBack ? bottom : 0 };
  return (
    <View style={[styles.page, { paddingTop: top }, !footer && clearance]}>
      <Stack style={[column, styles.header]}>
        <TitleRow title={title} subtitle={subtitle} actions={actions} />
        {toolbar}
      </Stack>
      <Stack grow gap="none">
        {children}
      </Stack>
      {footer ? (
        <View style={[styles.footer, clearance]}>
          <Stack gap="sm" style={[column, styles.header]}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </View>
  );
}

/** Props for a page's scroller: a readable width, and pull to refresh. */
export function usePageScrolling(wide?: boolean) {
  const styles = useStyles();
  const { accent } = usePalette();
  const [isRefreshing, setRefreshing] = useState(false);
  function refresh() {
    setRefreshing(true);
    void refreshShown().finally(() => setRefreshing(false));
  }
  return {
    contentContainerStyle: [styles.column, wide && styles.wide, styles.body],
    keyboardShouldPersistTaps: 'handled',
    // Lets a keyboard scroll a page that has no controls.
    tabIndex: 0,
    refreshControl: (
      <RefreshControl refreshing={isRefreshing} onRefresh={refresh} colors={[accent]} tintColor={accent} />
    ),
  } satisfies ScrollViewProps;
}

export function Page({ children, ...frame }: PageProps & { children: ReactNode }) {
  return (
    <PageFrame {...frame}>
      <ScrollView {...usePageScrolling(frame.wide)}>
        <Stack gap="lg">{children}</Stack>
      </ScrollView>
    </PageFrame>
  );
}

const useStyles = themed((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.lg },
  wide: { maxWidth: TABLE_WIDTH },
  header: { paddingVertical: SPACE.md },
  titleRow: { minHeight: THUMB },
  body: { paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  footer: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.hairline },
}));
