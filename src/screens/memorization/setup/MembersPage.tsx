import type { StudyCircle } from '@rehal/domain';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  askUser,
  Button,
  dotted,
  Line,
  ListPage,
  Loaded,
  Notice,
  RowItem,
  Rows,
  Sheet,
  Text,
  TickRow,
  toast,
  toggled,
} from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { useNavigator, useParams } from '../../../navigation/types';
import { useCircleStudents, useEveryCircle, useMoveToCircle } from '../../../services/memorization/circles';
import { derive } from '../../../utils/loadable';
import { WithCircle } from '../circle/WithCircle';

function DestinationSheet({
  fromId,
  onPick,
  onClose,
}: {
  fromId: string;
  onPick: (id: string) => unknown;
  onClose: () => void;
}) {
  const { t } = useWords('memorization');
  const others = derive(useEveryCircle(), (all) => all.filter(({ id }) => id !== fromId));
  return (
    <Sheet title={t('members.moveTo')} subtitle={t('members.historyMoves')} onClose={onClose}>
      <Loaded read={others}>
        {(circles) =>
          circles.length === 0 ? (
            <Notice tone="plain" text={t('members.noOtherCircle')} />
          ) : (
            <Rows>
              {circles.map(({ id, name, teacher_names }) => (
                <RowItem key={id} title={name} facts={dotted(...teacher_names)} onPress={() => onPick(id)} />
              ))}
            </Rows>
          )
        }
      </Loaded>
    </Sheet>
  );
}

function Members({ circle }: { circle: StudyCircle }) {
  const { t } = useWords('memorization');
  const navigation = useNavigator();
  const members = useCircleStudents(circle);
  const move = useMoveToCircle();
  const [ticked, setTicked] = useState<string[]>([]);
  const [isMoving, setMoving] = useState(false);

  async function moveTo(circle_id: string | null) {
    await move.run({ circle_id, student_ids: ticked });
    setMoving(false);
    setTicked([]);
    toast(t('common:saved'));
  }
  async function release() {
    const question = { title: t('members.releaseTitle', { count: ticked.length }), body: t('members.releaseBody') };
    if (await askUser({ ...question, confirm: t('members.release'), danger: true })) await moveTo(null);
  }

  return (
    <>
      <ListPage
        dense
        title={t('members.title')}
        subtitle={circle.name}
        above={Boolean(members.data?.length) && <Text ink="muted">{t('members.tickHint')}</Text>}
        read={members}
        empty={{ icon: Users, title: t('members.none'), hint: t('members.addFirstHint') }}
        row={({ id, name, class_name }) => (
          <TickRow
            title={name}
            facts={class_name}
            value={ticked.includes(id)}
            onChange={() => setTicked(toggled(ticked, id))}
          />
        )}
        footer={
          ticked.length === 0 ? (
            <Button
              icon={Plus}
              label={t('members.add')}
              needsNetwork
              onPress={() => navigation.navigate('CircleAddMembers', { id: circle.id })}
            />
          ) : (
            <Line>
              <Button
                kind="danger"
                size="share"
                label={t('members.release')}
                disabled={move.busy}
                needsNetwork
                onPress={release}
              />
              <Button
                size="share"
                label={t('members.move', { count: ticked.length })}
                busy={move.busy}
                needsNetwork
                onPress={() => setMoving(true)}
              />
            </Line>
          )
        }
      />
      {isMoving && <DestinationSheet fromId={circle.id} onPick={moveTo} onClose={() => setMoving(false)} />}
    </>
  );
}

export function MembersPage() {
  return <WithCircle id={useParams<'CircleMembers'>().id}>{(circle) => <Members circle={circle} />}</WithCircle>;
}
