import { useRef, useState } from 'react';
import { Button, dotted, ListPage, TickRow, toast, toggled } from '../../../components';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useWords } from '../../../hooks/useWords';
import { useNavigator, useParams } from '../../../navigation/types';
import { useEveryCircle, useMoveToCircle } from '../../../services/memorization/circles';
import { derive } from '../../../utils/loadable';
import { useStudentFinder } from '../../students/useStudentFinder';

export function AddMembersPage() {
  const { t } = useWords('memorization');
  const circleId = useParams<'CircleAddMembers'>().id;
  const navigation = useNavigator();
  const { read, toolbar, empty } = useStudentFinder();
  const circles = useEveryCircle().data;
  const move = useMoveToCircle();
  const [ticked, setTicked] = useState<string[]>([]);
  const saved = useRef(false);
  useLeaveGuard(ticked.length > 0, { isSaved: () => saved.current });

  async function add() {
    await move.run({ circle_id: circleId, student_ids: ticked });
    saved.current = true;
    toast(t('common:saved'));
    navigation.goBack();
  }

  return (
    <ListPage
      dense
      title={t('members.add')}
      subtitle={dotted(circles?.find(({ id }) => id === circleId)?.name, t('members.historyMoves'))}
      toolbar={toolbar}
      read={derive(read, (students) => students.filter((student) => student.active))}
      empty={empty}
      row={({ id, name, class_name }) => {
        const current = circles?.find((circle) => circle.student_ids.includes(id));
        const isMember = current?.id === circleId;
        return (
          <TickRow
            title={name}
            facts={dotted(class_name, circles && (current?.name ?? t('circle.without')))}
            value={isMember || ticked.includes(id)}
            disabled={isMember}
            onChange={() => setTicked(toggled(ticked, id))}
          />
        );
      }}
      footer={
        <Button
          label={t('members.addCount', { count: ticked.length })}
          disabled={ticked.length === 0}
          busy={move.busy}
          needsNetwork
          onPress={add}
        />
      }
    />
  );
}
