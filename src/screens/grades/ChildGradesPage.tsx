import { termOf, type subjectResults } from '@rehal/domain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState } from 'react';
import { Card, Line, ListPage, Stack, TermStepper, Text } from '../../components';
import { useSchool } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useParams } from '../../navigation/types';
import { useSubjectResults } from '../../services/grades/grades';
import { useStudent } from '../../services/school/directory';
import { SPACE, themed, useSubjectInk } from '../../theme';
import { ChildPicker, ForChosenChild } from '../students/ChildPicker';

function SubjectResult({ name, scores, average }: ReturnType<typeof subjectResults>[number]) {
  const { t, show } = useWords('grades');
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Line>
        <Text kind="strong" role="heading" aria-level={2} grow style={{ color: useSubjectInk(name) }}>
          {name}
        </Text>
        {average !== null && (
          <>
            <Text kind="small" ink="muted">
              {t('average')}
            </Text>
            <Text kind="title">{show.number(average, 1)}</Text>
          </>
        )}
      </Line>
      {scores.map(({ id, name: assessment, weight, score }) => (
        <Line key={id} style={styles.score}>
          <Stack gap="none" grow>
            <Text>{assessment}</Text>
            <Text kind="small" ink="muted">
              {t('weighs', { weight: show.number(weight) })}
            </Text>
          </Stack>
          {score !== null && <Text kind="strong">{show.number(score)}</Text>}
        </Line>
      ))}
    </Card>
  );
}

function GradesOf({ studentId, canSwitch }: { studentId: string; canSwitch?: boolean }) {
  const { t } = useWords('grades');
  const [term, setTerm] = useState(termOf(useSchool()));
  return (
    <ListPage
      title={t('title')}
      subtitle={useStudent(studentId).data?.name}
      toolbar={
        <>
          {canSwitch && <ChildPicker />}
          <TermStepper value={term} onChange={setTerm} />
        </>
      }
      initialRowCount={3}
      read={useSubjectResults(studentId, term)}
      row={(result) => <SubjectResult {...result} />}
      empty={{ icon: GraduationCap, title: t('noGrades'), hint: t('noGradesHint') }}
    />
  );
}

export function ChildGradesPage() {
  const { t } = useWords('grades');
  const named = useParams<'ChildGrades'>()?.studentId;
  if (named) return <GradesOf studentId={named} />;
  return <ForChosenChild title={t('title')}>{(id) => <GradesOf studentId={id} canSwitch />}</ForChosenChild>;
}

const useStyles = themed(({ hairline }) => ({
  card: { gap: SPACE.sm },
  score: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: hairline },
}));
