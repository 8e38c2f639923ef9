import type { ProblemData } from '@rehal/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useGoBack } from '../hooks/useGoBack';
import { useWords } from '../hooks/useWords';
import { CORNER, SPACE, themed, type Tone } from '../theme';
import { useReducedMotion } from '../theme/motion';
import type { Loadable } from '../utils/loadable';
import { Button } from './Button';
import { Card } from './Card';
import { Stack } from './layout';
import { ProblemNotice } from './Notice';
import { IconWell, type Icon } from './symbols';
import { Text } from './Text';
import type { Press } from './Touch';

export interface BlankProps {
  icon: Icon;
  title: string;
  /** What will appear here, or what to do. */
  hint: string;
  tone?: Tone;
  action?: { label: string; onPress: Press } | null;
}

export function Blank({ icon, title, hint, tone, action }: BlankProps) {
  return (
    <Stack gap="sm" style={useStyles().blank}>
      <IconWell icon={icon} tone={tone} size={64} />
      <Text kind="strong" center>
        {title}
      </Text>
      <Text ink="muted" center>
        {hint}
      </Text>
      {action && <Button kind="soft" size="compact" {...action} />}
    </Stack>
  );
}

/** The cause and one button. */
export function Failure({ problem, retry }: { problem: ProblemData; retry?: Press }) {
  const { t, show } = useWords('common');
  const goBack = useGoBack();
  const retryAction = retry && { label: t('retry'), onPress: retry };
  const backAction = goBack ? { label: t('back'), onPress: goBack } : retryAction;
  const sharedProps = { tone: 'bad', hint: show.problem(problem) } as const;
  switch (problem.reason) {
    case 'not-authorized':
      return <Blank {...sharedProps} icon={Lock} title={t('refused')} action={backAction} />;
    case 'not-found':
      return <Blank {...sharedProps} icon={SearchX} title={t('notFound')} action={backAction} />;
    default:
      return <Blank {...sharedProps} icon={CloudOff} title={t('failed')} action={retryAction} />;
  }
}

export function Placeholders({ count = 4 }: { count?: number }) {
  const styles = useStyles();
  const { t } = useWords('common');
  const isStill = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (isStill) return;
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 600, delay: 400, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isStill, opacity]);
  return (
    <Animated.View role="progressbar" aria-busy aria-label={t('loading')} style={[styles.placeholders, { opacity }]}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <View style={[styles.bar, styles.long]} />
          <View style={styles.bar} />
        </Card>
      ))}
    </Animated.View>
  );
}

interface LoadedProps<T> {
  read: Loadable<T>;
  /** For one card among others, which loads and fails alone. */
  small?: boolean;
  children: (data: T) => ReactNode;
}

/** Shows data as soon as there is any, cached or fresh. Until then: placeholders, or why it failed. */
export function Loaded<T>({ read: { data, error, refetch }, small, children }: LoadedProps<T>) {
  const { t } = useWords('common');
  if (data !== undefined) return children(data);
  if (!error) return <Placeholders count={small ? 1 : 4} />;
  return small ? (
    <ProblemNotice problem={error} action={{ label: t('retry'), onPress: refetch }} />
  ) : (
    <Failure problem={error} retry={refetch} />
  );
}

const useStyles = themed((palette) => ({
  blank: {
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: 360,
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.lg,
  },
  placeholders: { gap: SPACE.md },
  bar: { height: 12, width: '40%', borderRadius: CORNER.pill, backgroundColor: palette.tones.plain.ground },
  long: { height: 16, width: '70%' },
}));
