import type { Student } from '@rehal/domain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { Button, dotted, ItemCard, ListPage, Monogram, type Press } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useClasses } from '../../services/school/directory';
import { useStudentFinder } from '../students/useStudentFinder';

export function StudentHeading({ student, onPress }: { student: Student; onPress?: Press }) {
  const { t } = useWords('school');
  const { name, class_name, nis, nisn, active } = student;
  return (
    <ItemCard
      leading={<Monogram name={name} />}
      title={name}
      facts={dotted(class_name, nis ? `NIS ${nis}` : `NISN ${nisn}`)}
      status={active ? null : { label: t('students.left'), tone: 'bad' }}
      onPress={onPress}
    />
  );
}

export function StudentsPage() {
  const { t } = useWords('school');
  const navigation = useNavigator();
  const { read, room, empty, toolbar } = useStudentFinder();
  const hasNoClass = useClasses().data?.length === 0;
  const noClass = {
    icon: DoorOpen,
    title: t('classes.none'),
    hint: t('students.needsClass'),
    action: { label: t('classes.add'), onPress: () => navigation.navigate('Classes') },
  };
  return (
    <ListPage
      title={t('students.title')}
      subtitle={
        room && read.data ? dotted(room.name, t('students.count', { count: read.data.length })) : t('students.subtitle')
      }
      actions={
        <Button
          kind="soft"
          size="compact"
          label={t('students.import')}
          needsNetwork
          onPress={() => navigation.navigate('ImportStudents')}
        />
      }
      toolbar={toolbar}
      read={read}
      row={(student) => (
        <StudentHeading student={student} onPress={() => navigation.navigate('StudentFile', { id: student.id })} />
      )}
      empty={hasNoClass ? noClass : room ? { ...empty, hint: t('students.noneHint') } : empty}
      footer={
        <Button
          icon={Plus}
          label={t('students.add')}
          disabled={hasNoClass}
          needsNetwork
          onPress={() => navigation.navigate('NewStudent', room && { classId: room.id })}
        />
      }
    />
  );
}
