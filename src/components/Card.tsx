import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, LIFT, SPACE, themed, THUMB, type Tone } from '../theme';
import { Line, Stack } from './layout';
import { IconWell, Pill, type Icon } from './symbols';
import { Text } from './Text';
import { Touch, type Press } from './Touch';

export function Card({
  onPress,
  style,
  children,
}: {
  onPress?: Press;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}) {
  const look = [useStyles().card, style];
  return onPress ? (
    <Touch onPress={onPress} style={look}>
      {children}
    </Touch>
  ) : (
    <View style={look}>{children}</View>
  );
}

interface ItemProps {
  title: string;
  facts?: string;
  icon?: Icon;
  /** In place of an icon. */
  leading?: ReactNode;
  status?: { label: string; tone: Tone } | null;
  trailing?: ReactNode;
  onPress?: Press;
  /** Under the title's row. Leave out `onPress` if it holds buttons. */
  children?: ReactNode;
}

/** A list's card: a title, grey facts and a status at the right. */
export function ItemCard({ title, facts, icon, leading, status, trailing, onPress, children }: ItemProps) {
  return (
    <Card onPress={onPress}>
      <Line gap="md">
        {icon ? <IconWell icon={icon} /> : leading}
        <Stack gap="xs" grow>
          <Line>
            <Text kind="strong" grow>
              {title}
            </Text>
            {status && <Pill {...status} />}
          </Line>
          {facts ? (
            <Text kind="small" ink="muted">
              {facts}
            </Text>
          ) : null}
        </Stack>
        {trailing}
      </Line>
      {children}
    </Card>
  );
}

/** A label in capitals over what it names. */
export function Group({
  label,
  link,
  children,
}: {
  label: string;
  link?: { label: string; onPress: Press };
  children?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <Line style={styles.groupHead}>
        <Text kind="group" ink="muted" role="heading" aria-level={2} grow>
          {label}
        </Text>
        {link && (
          <Touch onPress={link.onPress} style={styles.link}>
            <Text kind="label" ink="accent">
              {link.label}
            </Text>
          </Touch>
        )}
      </Line>
      {children}
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: CORNER.card,
    padding: SPACE.lg,
    gap: SPACE.md,
    boxShadow: LIFT.row,
  },
  groupHead: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
  link: {
    minHeight: THUMB,
    minWidth: THUMB,
    marginVertical: -SPACE.sm,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
}));
