import { useRef, useState } from 'react';
import { Button, dotted, Failure, ListPage, Page, Text, TickRow, toast, toggled } from '../../../components';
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
  const targetCircle = circles?.find(({ id }) => id === circleId);
  const move = useMoveToCircle();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const saved = useRef(false);
  useLeaveGuard(selectedIds.length > 0, { isSaved: () => saved.current });

  async function addMembers() {
    await move.run({ circle_id: circleId, student_ids: selectedIds });
    saved.current = true;
    toast(t('common:saved'));
    navigation.goBack();
  }

  if (circles && !targetCircle)
    return (
      <Page title={t('members.add')}>
        <Failure problem={{ reason: 'not-found' }} />
      </Page>
    );
  return (
    <ListPage
      dense
      title={t('members.add')}
      subtitle={targetCircle?.name}
      toolbar={toolbar}
      above={Boolean(read.data?.length) && <Text ink="muted">{t('members.transferHint')}</Text>}
      read={derive(read, (students) => students.filter((student) => student.active))}
      empty={empty}
      row={({ id, name, class_name }) => {
        const current = circles?.find((circle) => circle.student_ids.includes(id));
        const isMember = current?.id === circleId;
        return (
          <TickRow
            title={name}
            facts={dotted(class_name, circles && (current?.name ?? t('circle.without')))}
            value={isMember || selectedIds.includes(id)}
            disabled={isMember}
            onChange={() => setSelectedIds(toggled(selectedIds, id))}
          />
        );
      }}
      footer={
        <Button
          label={selectedIds.length === 0 ? t('members.add') : t('members.addCount', { count: selectedIds.length })}
          disabled={selectedIds.length === 0}
          busy={move.busy}
          needsNetwork
          onPress={addMembers}
        />
      }
    />
  );
}
