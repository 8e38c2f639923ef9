import { ActivityIndicator } from 'react-native';
import { useOnline } from '../context/connection';
import { useWords } from '../hooks/useWords';
import { CORNER, NIGHT, SPACE, themed, THUMB, usePalette } from '../theme';
import { Stack } from './layout';
import { Glyph, type Icon } from './symbols';
import { Text } from './Text';
import { Touch, type Press } from './Touch';

const BUTTON_INKS = { solid: 'onSolid', soft: 'accent', quiet: 'accent', danger: 'bad', glass: 'onSolid' } as const;

interface Shared {
  label: string;
  onPress: Press;
  kind?: keyof typeof BUTTON_INKS;
  disabled?: boolean;
  busy?: boolean;
  /** Disabled while offline. A full-width button also says why. */
  needsNetwork?: boolean;
}

interface Props extends Shared {
  icon?: Icon;
  /** `share` splits a Line evenly with its neighbours; `compact` is as wide as its label. */
  size?: 'full' | 'share' | 'compact';
  round?: boolean;
}

function Face({ icon, kind = 'solid', busy }: Pick<Props, 'icon' | 'kind' | 'busy'>) {
  const palette = usePalette();
  if (busy)
    return <ActivityIndicator aria-hidden color={BUTTON_INKS[kind] === 'onSolid' ? palette.onSolid : palette.accent} />;
  return icon ? <Glyph icon={icon} ink={BUTTON_INKS[kind]} /> : null;
}

export function OfflineNote() {
  return (
    <Text kind="small" ink="muted" center>
      {useWords('common').t('offline.write')}
    </Text>
  );
}

export function Button({
  label,
  onPress,
  icon,
  kind = 'solid',
  size = 'full',
  round,
  disabled,
  busy,
  needsNetwork,
}: Props) {
  const styles = useStyles();
  const isCutOff = !useOnline() && needsNetwork;
  const isOff = disabled || isCutOff;
  const button = (
    <Touch
      onPress={onPress}
      disabled={isOff || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], styles[size], round && styles.round, isOff && styles.off]}
    >
      <Face icon={icon} kind={kind} busy={busy} />
      <Text kind={size === 'full' ? 'strong' : 'label'} ink={BUTTON_INKS[kind]} center style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
  if (!isCutOff || size !== 'full') return button;
  return (
    <Stack gap="xs">
      {button}
      <OfflineNote />
    </Stack>
  );
}

/** A round button. Its label is read out, not shown. */
export function RoundButton({
  label,
  onPress,
  icon,
  kind = 'soft',
  disabled,
  busy,
  needsNetwork,
}: Shared & { icon: Icon }) {
  const styles = useStyles();
  const isOff = (!useOnline() && needsNetwork) || disabled;
  return (
    <Touch
      aria-label={label}
      onPress={onPress}
      disabled={isOff || busy}
      style={[styles.disc, styles[kind], isOff && styles.off]}
    >
      <Face icon={icon} kind={kind} busy={busy} />
    </Touch>
  );
}

const useStyles = themed((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.control,
  },
  label: { flexShrink: 1, fontWeight: '700' },
  full: { minHeight: 52, paddingHorizontal: SPACE.lg },
  share: { minHeight: 48, flex: 1, paddingHorizontal: SPACE.sm },
  compact: { minHeight: THUMB, paddingHorizontal: 14 },
  round: { borderRadius: CORNER.pill },
  disc: { width: THUMB, height: THUMB, borderRadius: CORNER.pill, alignItems: 'center', justifyContent: 'center' },
  solid: { backgroundColor: palette.solid },
  soft: { backgroundColor: palette.soft },
  quiet: {},
  danger: { backgroundColor: palette.tones.bad.ground },
  glass: { backgroundColor: NIGHT.glassEdge },
  off: { opacity: 0.45 },
}));
