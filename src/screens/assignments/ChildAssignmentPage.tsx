import { Button, Card, Group, Loaded, Page, Text } from '../../components';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useChild, useWorkAndAnswer } from '../../services/assignments/studying';
import { WorkAnswer, WorkBrief } from './workParts';

export function ChildAssignmentPage() {
  const { id, studentId } = useParams<'ChildAssignment'>();
  const { t } = useWords('assignments');
  const { role } = useSession();
  const navigation = useNavigator();
  const read = useWorkAndAnswer(id, studentId);
  const submission = read.data?.submission;
  const mayHandIn = role === 'student' && (submission === null || submission?.score === null);
  return (
    <Page
      title={t('one')}
      subtitle={useChild(studentId).data?.name}
      footer={
        mayHandIn && (
          <Button
            kind={submission ? 'soft' : 'solid'}
            label={t(submission ? 'handInAgain' : 'handIn')}
            needsNetwork
            onPress={() => navigation.navigate('HandIn', { id, studentId })}
          />
        )
      }
    >
      <Loaded read={read}>
        {(work) => (
          <>
            <WorkBrief assignment={work.assignment} />
            <WorkAnswer {...work} />
          </>
        )}
      </Loaded>
      {submission?.comment && (
        <Group label={t('comment')}>
          <Card>
            <Text selectable>{submission.comment}</Text>
          </Card>
        </Group>
      )}
    </Page>
  );
}
