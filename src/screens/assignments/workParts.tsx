import { workStanding, type ClassAssignment, type WorkStanding, type WorkSubmission } from '@rehal/domain';
import Clock from 'lucide-react-native/icons/clock';
import { Card, dotted, Glyph, Group, Line, Pill, Stack, Text } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useThisMinute } from '../../services/assignments/useThisMinute';
import type { Tone } from '../../theme';
import { FileTiles } from '../files/FileTiles';

export interface WorkAndAnswer {
  assignment: ClassAssignment;
  submission: WorkSubmission | null;
}

const STANDING_TONES: Record<WorkStanding, Tone> = {
  open: 'plain',
  missed: 'bad',
  submitted: 'neutral',
  late: 'waiting',
  graded: 'good',
};

/** Graded work keeps its "Late" label. */
export function StandingPills({ standing, submission }: { standing: WorkStanding; submission: WorkSubmission | null }) {
  const { t, show } = useWords('assignments');
  const shown: WorkStanding[] = standing === 'graded' && submission?.late ? ['late', standing] : [standing];
  const score = show.number(submission?.score ?? 0);
  return (
    <Stack gap="xs" style={{ alignItems: 'flex-end' }}>
      {shown.map((each) => (
        <Pill key={each} label={t(`standing.${each}`, { score })} tone={STANDING_TONES[each]} />
      ))}
    </Stack>
  );
}

export function WorkBrief({ assignment }: { assignment: ClassAssignment }) {
  const { t, show } = useWords('assignments');
  const { title, class_name, subject, teacher_name, due_at, instructions, attachment_url } = assignment;
  return (
    <Card>
      <Stack gap="xs">
        <Text kind="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text kind="small" ink="muted">
          {dotted(class_name, subject, teacher_name)}
        </Text>
      </Stack>
      <Line>
        <Glyph icon={Clock} ink="accent" size={18} />
        <Text kind="label" ink="accent" grow>
          {t('due', { when: show.instant(due_at) })}
        </Text>
      </Line>
      {instructions ? <Text selectable>{instructions}</Text> : null}
      {attachment_url && <FileTiles paths={[attachment_url]} />}
    </Card>
  );
}

export function WorkAnswer({ assignment, submission }: WorkAndAnswer) {
  const { t, show } = useWords('assignments');
  return (
    <Group label={t('answer')}>
      <Card>
        <Line wrap>
          <StandingPills standing={workStanding(assignment, submission, useThisMinute())} submission={submission} />
          {submission && (
            <Text kind="small" ink="muted">
              {t('sentAt', { when: show.instant(submission.submitted_at) })}
            </Text>
          )}
        </Line>
        {submission?.text ? <Text selectable>{submission.text}</Text> : null}
        <FileTiles paths={submission?.file_urls ?? []} />
        {submission?.corrected_by_name ? (
          <Text kind="small" ink="muted">
            {t('correction.author', { name: submission.corrected_by_name })}
          </Text>
        ) : null}
      </Card>
    </Group>
  );
}
