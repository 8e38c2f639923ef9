import { isClubFull, type Club } from '@rehal/domain';
import { askUser, Button, dotted, Loaded, Notice, ProblemNotice } from '../../components';
import { useSession } from '../../context/session';
import {
  useAskToJoinClub,
  useClubClashes,
  useClubMembership,
  useOwnClubRequest,
  useWithdrawClubRequest,
} from '../../services/clubs/members';
import { together } from '../../utils/loadable';
import { newId } from '../../utils/newId';
import { useClubWords } from './useClubWords';

interface Props {
  club: Club;
  studentId: string;
}

function AskToJoin({ club, studentId }: Props) {
  const { t } = useClubWords();
  const ask = useAskToJoinClub();
  const { data: clashes, error, refetch } = useClubClashes(club, studentId);
  async function send() {
    const names = clashes?.join(', ');
    if (
      names &&
      !(await askUser({ title: t('join.clash'), body: t('join.clashBody', { names }), confirm: t('join.anyway') }))
    )
      return;
    await ask.run({ club_id: club.id, student_id: studentId, attempt: newId() });
  }
  if (error) return <ProblemNotice problem={error} action={{ label: t('common:retry'), onPress: refetch }} />;
  return <Button label={t('join.ask')} busy={ask.busy || !clashes} needsNetwork onPress={send} />;
}

/** Where a student stands with a club. Only the student asks; a parent sees the outcome. */
export function JoinBar({ club, studentId }: Props) {
  const { t, staysOf } = useClubWords();
  const isStudent = useSession().role === 'student';
  const withdraw = useWithdrawClubRequest();
  const read = together({
    member: useClubMembership(club.id, studentId),
    request: useOwnClubRequest(club.id, studentId),
  });
  const takeBack = {
    label: t('join.withdraw'),
    onPress: () => withdraw.run({ club_id: club.id, student_id: studentId }),
  };
  const obstacle = !club.open
    ? t('join.closed')
    : isClubFull(club)
      ? t('join.full')
      : !isStudent && t('join.byStudent');
  return (
    <Loaded read={read} small>
      {({ member, request }) => {
        if (member?.current)
          return (
            <Notice
              tone="good"
              text={dotted(member.office || t('list.status.member'), staysOf({ spans: member.spans.slice(-1) }))}
            />
          );
        if (request?.status === 'pending')
          return <Notice text={t('join.waiting')} action={isStudent ? takeBack : undefined} />;
        return (
          <>
            {request?.status === 'declined' && <Notice text={t('join.declined', { reason: request.reason })} />}
            {obstacle ? <Notice tone="plain" text={obstacle} /> : <AskToJoin club={club} studentId={studentId} />}
          </>
        );
      }}
    </Loaded>
  );
}
