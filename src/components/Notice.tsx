import type { ProblemData } from '@rehal/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { useWords } from '../hooks/useWords';
import { CORNER, SPACE, THUMB, usePalette, type Tone } from '../theme';
import { Line } from './layout';
import { Glyph, type Icon } from './symbols';
import { Text } from './Text';
import { Touch, type Press } from './Touch';

interface Props {
  text: string;
  tone?: Tone;
  icon?: Icon;
  action?: { label: string; onPress: Press };
}

/** A tinted banner, with the next step if there is one. */
export function Notice({ text, tone = 'waiting', icon, action }: Props) {
  const { ground } = usePalette().tones[tone];
  const usualIcon = tone === 'good' ? CircleCheck : tone === 'bad' || tone === 'waiting' ? CircleAlert : Info;
  return (
    <Line role={tone === 'bad' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: ground }]}>
      <Glyph icon={icon ?? usualIcon} ink={tone} />
      <Text kind="label" ink={tone} grow style={styles.words}>
        {text}
      </Text>
      {action && (
        <Touch onPress={action.onPress} style={styles.action}>
          <Text kind="label" ink={tone} center style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touch>
      )}
    </Line>
  );
}

export function ProblemNotice({
  problem,
  action,
}: {
  problem: ProblemData | null | undefined;
  action?: Props['action'];
}) {
  const { show } = useWords('common');
  return problem ? <Notice tone="bad" text={show.problem(problem)} action={action} /> : null;
}

const styles = StyleSheet.create({
  notice: { borderRadius: CORNER.control, paddingHorizontal: SPACE.md },
  words: { fontWeight: '500', lineHeight: 19, paddingVertical: SPACE.md },
  action: { minHeight: THUMB, minWidth: THUMB, maxWidth: '38%', justifyContent: 'center' },
  actionLabel: { fontWeight: '800', textDecorationLine: 'underline' },
});
