import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { Button, dotted, ListPage } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useClasses } from '../../services/school/directory';
import { StudentCard } from '../students/StudentCard';
import { useStudentFinder } from '../students/useStudentFinder';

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
        room ? dotted(room.name, read.data && t('students.count', { count: read.data.length })) : t('students.subtitle')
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
        <StudentCard student={student} onPress={() => navigation.navigate('StudentFile', { id: student.id })} />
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
