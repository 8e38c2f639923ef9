import { inClassSince, type Student } from '@rehal/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Cake from 'lucide-react-native/icons/cake';
import DoorOpen from 'lucide-react-native/icons/door-open';
import IdCard from 'lucide-react-native/icons/id-card';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { Group, Page, RoundButton, RowItem, Rows } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useFamilyAccounts } from '../../services/accounts/manage';
import { useStudent } from '../../services/school/directory';
import { FamilyAccounts } from '../accounts/FamilyAccounts';
import { LeavingSheet, MoveSheet } from './StaySheets';
import { StudentCard } from '../students/StudentCard';

function PersonalFacts({ student: { nisn, gender, birth_place, birth_date, address } }: { student: Student }) {
  const { t, show } = useWords('school');
  const birth = [birth_place, birth_date && show.day(birth_date)].filter(Boolean).join(', ');
  const blank = t('students.unfilled');
  return (
    <Group label={t('students.personal')}>
      <Rows>
        <RowItem icon={IdCard} label="NISN" title={nisn ?? blank} />
        <RowItem icon={UserRound} label={t('students.gender')} title={gender ? t(`students.${gender}`) : blank} />
        <RowItem icon={Cake} label={t('students.birth')} title={birth || blank} />
        <RowItem icon={MapPin} label={t('settings.address')} title={address ?? blank} />
      </Rows>
    </Group>
  );
}

function CurrentStay({ student }: { student: Student }) {
  const { t, show } = useWords('school');
  const [sheet, setSheet] = useState<'move' | 'leave'>();
  const close = () => setSheet(undefined);
  const lastDay = student.class_history.at(-1)?.to;
  return (
    <Group label={t('common:class')}>
      <Rows>
        <RowItem
          icon={DoorOpen}
          title={student.class_name}
          facts={
            lastDay
              ? t('students.until', { day: show.day(lastDay) })
              : t('students.since', { day: show.day(inClassSince(student)) })
          }
        />
        <RowItem
          icon={ArrowLeftRight}
          title={t(student.active ? 'students.move' : 'students.readmit')}
          needsNetwork
          onPress={() => setSheet('move')}
        />
        {student.active && (
          <RowItem
            icon={LogOut}
            tone="bad"
            title={t('students.leave')}
            needsNetwork
            onPress={() => setSheet('leave')}
          />
        )}
      </Rows>
      {sheet === 'move' && <MoveSheet student={student} onClose={close} />}
      {sheet === 'leave' && <LeavingSheet student={student} onClose={close} />}
    </Group>
  );
}

export function StudentFilePage() {
  const { t } = useWords('school');
  const { id } = useParams<'StudentFile'>();
  const navigation = useNavigator();
  const accounts = useFamilyAccounts(id);
  const edit = () => navigation.navigate('EditStudent', { id });
  return (
    <WhenLoaded title={t('students.detailTitle')} read={useStudent(id)}>
      {(student) => (
        <Page
          title={t('students.detailTitle')}
          actions={<RoundButton icon={Pencil} label={t('students.edit')} needsNetwork onPress={edit} />}
        >
          <StudentCard student={student} />
          <FamilyAccounts student={student} read={accounts} />
          <CurrentStay student={student} />
          <PersonalFacts student={student} />
        </Page>
      )}
    </WhenLoaded>
  );
}
