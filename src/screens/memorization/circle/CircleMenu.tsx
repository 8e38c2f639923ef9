import { monthOf, type StudyCircle } from '@rehal/domain';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { askUser, Button, dotted, Group, MonthStepper, RowItem, Rows, Sheet } from '../../../components';
import { useToday } from '../../../context/school';
import { useWords } from '../../../hooks/useWords';
import { useNavigator } from '../../../navigation/types';
import { useCircleExport, useCloseCircle } from '../../../services/memorization/circles';
import { CircleSheet } from '../setup/CircleSheet';

export function CircleMenu({
  circle,
  isStaff,
  onClose,
}: {
  circle: StudyCircle;
  isStaff: boolean;
  onClose: () => void;
}) {
  const { t } = useWords('memorization');
  const navigation = useNavigator();
  const thisMonth = monthOf(useToday());
  const [month, setMonth] = useState(thisMonth);
  const [isEditing, setEditing] = useState(false);
  const report = useCircleExport();
  const closing = useCloseCircle();

  function openMembers() {
    onClose();
    navigation.navigate('CircleMembers', { id: circle.id });
  }
  function openStudentSearch() {
    onClose();
    navigation.navigate('HifzStudentSearch');
  }
  async function closeCircle() {
    const question = {
      title: t('circle.closeTitle', { name: circle.name }),
      body: t('circle.closeBody'),
      confirm: t('circle.close'),
    };
    if (!(await askUser({ ...question, danger: true }))) return;
    await closing.run({ id: circle.id });
    onClose();
    navigation.goBack();
  }

  return (
    <Sheet title={circle.name} subtitle={dotted(...circle.teacher_names)} onClose={onClose}>
      <Group label={t('circle.month')}>
        <MonthStepper value={month} onChange={setMonth} last={thisMonth} />
        <Button
          kind="soft"
          icon={Download}
          label={t('circle.export')}
          busy={report.busy}
          needsNetwork
          onPress={() => report.run({ circle_id: circle.id, month })}
        />
      </Group>
      <Rows>
        <RowItem icon={Search} title={t('search.title')} facts={t('search.hint')} onPress={openStudentSearch} />
        {isStaff && (
          <>
            <RowItem icon={Users} title={t('members.title')} onPress={openMembers} />
            <RowItem icon={Pencil} title={t('circle.edit')} onPress={() => setEditing(true)} />
            <RowItem icon={Archive} tone="bad" title={t('circle.close')} onPress={closeCircle} />
          </>
        )}
      </Rows>
      {isEditing && <CircleSheet stored={circle} onClose={() => setEditing(false)} />}
    </Sheet>
  );
}
