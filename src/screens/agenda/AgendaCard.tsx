import type { Reason } from '@rehal/domain';
import { StyleSheet } from 'react-native';
import { Card, dotted, Line, Notice, Pill, ProblemNotice, Text, Touch, type Press } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { OLD_DRAFT_DAYS } from '../../services/agenda/drafts/draft';
import type { AgendaItem } from '../../services/agenda/drafts/listing';
import { SPACE } from '../../theme';
import { useStatusPill } from './status';

const MENDED_IN_THE_FORM: (Reason | undefined)[] = ['agenda-photo-missing', 'agenda-incomplete', 'agenda-lesson-gone'];

interface Props {
  item: AgendaItem;
  /** For staff: adds the teacher's name and omits the status, which is always `submitted`. */
  isStaffView?: boolean;
  isOld?: boolean;
  isUnsaved?: boolean;
  onRetry?: Press;
}

export function AgendaCard({ item: { entry, status, draft }, isStaffView, isOld, isUnsaved, onRetry }: Props) {
  const { t, show } = useWords('agenda');
  const navigation = useNavigator();
  const pillOf = useStatusPill();
  const photos = entry.photo_urls.length;
  const open = () => navigation.navigate('AgendaForLesson', { session: entry.session_id, date: entry.date });
  const needsForm = draft?.rival || MENDED_IN_THE_FORM.includes(draft?.error?.reason);
  return (
    <Card>
      <Touch onPress={open} style={styles.face}>
        <Line>
          <Text kind="strong" ink={entry.topic.trim() ? 'text' : 'muted'} numberOfLines={2} grow>
            {entry.topic.trim() || t('noTopic')}
          </Text>
          {!isStaffView && <Pill {...pillOf(status)} />}
        </Line>
        <Text kind="small">{dotted(entry.class_name, entry.subject, isStaffView && entry.teacher_name)}</Text>
        <Text kind="small" ink="muted">
          {dotted(show.fullDay(entry.date), show.time(entry.start), photos > 0 && t('photoCount', { count: photos }))}
        </Text>
      </Touch>
      <ProblemNotice
        problem={draft?.error}
        action={
          onRetry && !needsForm ? { label: t('common:retry'), onPress: onRetry } : { label: t('review'), onPress: open }
        }
      />
      {isUnsaved && <ProblemNotice problem={{ reason: 'device-full' }} />}
      {isOld && <Notice text={t('old', { days: OLD_DRAFT_DAYS })} />}
    </Card>
  );
}

// The card's padding belongs to the tap as well. Retry sits beside this target, not inside it.
const styles = StyleSheet.create({ face: { gap: SPACE.xs, margin: -SPACE.lg, padding: SPACE.lg } });
