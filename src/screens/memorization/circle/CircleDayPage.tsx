import { hearingToday, type RecitalKind, type StudyCircle } from '@rehal/domain';
import { memorizationCommands } from '@rehal/domain/memorization/commands';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Blank, DeferredList, dotted, Loaded, Meter, Page, RoundButton, Stack } from '../../../components';
import { useToday } from '../../../context/school';
import { useSession } from '../../../context/session';
import { usePreloadForm } from '../../../hooks/usePreloadForm';
import { useWords } from '../../../hooks/useWords';
import { useNavigator, useParams } from '../../../navigation/types';
import { useCircleMembers, type CircleMember } from '../../../services/memorization/circles';
import { useOtherMaterials } from '../../../services/memorization/plans';
import { RecitalSheet } from '../entry/RecitalSheet';
import { Segments } from '../Segments';
import { CircleMenu } from './CircleMenu';
import { ConcernCounts } from './ConcernCounts';
import { ReciterRow } from './ReciterRow';
import { useOpenStudent, usePreloadStudent } from './useOpenStudent';
import { WithCircle } from './WithCircle';

const ROUNDS = ['all', 'ziyadah', 'murojaah'] as const;
const FIRST_FRAME_ROW_COUNT = 6;

const getRecitalSchema = () => memorizationCommands.saveRecital.input;

function HeardMeter({ members, round }: { members: CircleMember[]; round?: RecitalKind }) {
  const { t } = useWords('memorization');
  const today = useToday();
  const hearings = members.map(({ progress }) => hearingToday(progress, today, round));
  const tally = { done: hearings.filter((hearing) => hearing?.grade).length, total: members.length };
  const waiting = hearings.filter((hearing) => !hearing).length;
  return (
    <Meter
      {...tally}
      label={dotted(round && t(`kinds.${round}`), t('day.heard', tally))}
      amount={waiting > 0 ? t('day.waiting', { waiting }) : t('common:done')}
    />
  );
}

export function CircleDay({ circle }: { circle: StudyCircle }) {
  const { t, show } = useWords('memorization');
  const { account } = useSession();
  const navigation = useNavigator();
  const today = useToday();
  const read = useCircleMembers(circle);
  const materials = useOtherMaterials().data ?? [];
  const [recitingId, setRecitingId] = useState<string | null>(null);
  // When `round` is set, entries default to that kind and only logs of that kind count as heard.
  const [round, setRound] = useState<RecitalKind>();
  const [showsMenu, setShowsMenu] = useState(false);
  const members = read.data?.length ? read.data : null;
  const openStudent = useOpenStudent();
  usePreloadStudent(members?.[0]);
  const reciting = members?.find(({ id }) => id === recitingId);
  const isStaff = account.roles.includes('staff');
  const mayListen = isStaff || circle.teacher_ids.includes(account.id);
  usePreloadForm(mayListen ? getRecitalSchema : null);
  const addMembers = {
    label: t('members.add'),
    onPress: () => navigation.navigate('CircleAddMembers', { id: circle.id }),
  };

  return (
    <>
      <Page
        title={circle.name}
        subtitle={show.fullDay(today)}
        actions={
          mayListen && <RoundButton icon={Ellipsis} label={t('circle.menu')} onPress={() => setShowsMenu(true)} />
        }
        toolbar={members && <HeardMeter members={members} round={round} />}
      >
        {members ? (
          <Stack gap="sm">
            <ConcernCounts circleId={circle.id} members={members} />
            <Segments
              label={t('day.round')}
              choices={ROUNDS.map((value) => ({ value, label: t(value === 'all' ? 'common:all' : `kinds.${value}`) }))}
              value={round ?? 'all'}
              onChange={(value) => setRound(value === 'all' ? undefined : value)}
            />
            <DeferredList initialCount={FIRST_FRAME_ROW_COUNT}>
              {members.map(({ id, student, progress }) => (
                <ReciterRow
                  key={id}
                  student={student}
                  progress={progress}
                  today={today}
                  round={round}
                  onListen={mayListen ? setRecitingId : undefined}
                  onOpen={openStudent}
                />
              ))}
            </DeferredList>
          </Stack>
        ) : (
          <Loaded read={read}>
            {() => (
              <Blank
                icon={Users}
                title={t('members.none')}
                hint={t('members.noneHint')}
                action={isStaff ? addMembers : null}
              />
            )}
          </Loaded>
        )}
      </Page>
      {reciting && (
        <RecitalSheet
          {...reciting}
          materials={materials}
          kind={round}
          // A slow reply may come after the teacher has moved on to another student.
          onClose={() => setRecitingId((open) => (open === reciting.id ? null : open))}
        />
      )}
      {showsMenu && <CircleMenu circle={circle} isStaff={isStaff} onClose={() => setShowsMenu(false)} />}
    </>
  );
}

export function CircleDayPage() {
  return <WithCircle id={useParams<'CircleDay'>().id}>{(circle) => <CircleDay circle={circle} />}</WithCircle>;
}
