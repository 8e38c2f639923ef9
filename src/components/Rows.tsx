import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOnline } from '../context/connection';
import { CORNER, LIFT, SPACE, themed, type Tone } from '../theme';
import { Stack } from './layout';
import { Glyph, IconWell, type Icon } from './symbols';
import { Text } from './Text';
import { Touch, type Press } from './Touch';

/** A card of divided rows. */
export function Rows({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.hideFirstRule}>{children}</View>
    </View>
  );
}

interface Props {
  title: string;
  /** Small and grey, above the title. */
  label?: string;
  /** Small and grey, below it. */
  facts?: string;
  icon?: Icon;
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: Press;
  /** Disabled while offline. */
  needsNetwork?: boolean;
}

function RowContent({ title, label, facts, icon, tone, leading, trailing }: Props) {
  return (
    <>
      {icon ? <IconWell icon={icon} tone={tone} size={36} /> : leading}
      <Stack gap="none" grow>
        {label ? (
          <Text kind="small" ink="muted">
            {label}
          </Text>
        ) : null}
        <Text style={useStyles().title}>{title}</Text>
        {facts ? (
          <Text kind="small" ink="muted">
            {facts}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </>
  );
}

export function RowItem(props: Props) {
  const styles = useStyles();
  const isDisabled = !useOnline() && props.needsNetwork;
  if (!props.onPress)
    return (
      <View style={styles.row}>
        <RowContent {...props} />
      </View>
    );
  return (
    <Touch onPress={props.onPress} disabled={isDisabled} style={[styles.row, isDisabled && styles.off]}>
      <RowContent {...props} />
      <Glyph icon={ChevronRight} size={18} />
    </Touch>
  );
}

export function TickRow({
  value,
  onChange,
  disabled,
  ...content
}: Omit<Props, 'onPress' | 'needsNetwork' | 'icon' | 'leading'> & {
  value: boolean;
  onChange: (ticked: boolean) => unknown;
  disabled?: boolean;
}) {
  const styles = useStyles();
  return (
    <Touch role="checkbox" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)} style={styles.row}>
      <View style={[styles.box, value && styles.ticked, disabled && styles.off]}>
        {value && <Glyph icon={Check} ink="onSolid" size={16} />}
      </View>
      <RowContent {...content} />
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  card: { backgroundColor: palette.card, borderRadius: CORNER.card, boxShadow: LIFT.row, overflow: 'hidden' },
  hideFirstRule: { marginTop: -1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  title: { fontWeight: '600' },
  box: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: palette.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { backgroundColor: palette.solid, borderColor: palette.solid },
  off: { opacity: 0.45 },
}));
