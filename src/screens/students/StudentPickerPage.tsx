import type { Student } from '@rehal/domain';
import { ListPage, type PageProps } from '../../components';
import { useCache } from '../../services/reads';
import { StudentCard } from './StudentCard';
import { useStudentFinder } from './useStudentFinder';

interface Props extends Pick<PageProps, 'title' | 'subtitle' | 'footer'> {
  getDetail?: (studentId: string) => string | undefined;
  onSelect: (studentId: string) => void;
}

/** A page for choosing one student, by class or by search. */
export function StudentPickerPage({ getDetail, onSelect, ...pageProps }: Props) {
  const cache = useCache();
  const { read, toolbar, empty } = useStudentFinder();

  function selectStudent(student: Student) {
    cache.previewRecord('students', student);
    onSelect(student.id);
  }

  return (
    <ListPage
      {...pageProps}
      toolbar={toolbar}
      read={read}
      empty={empty}
      row={(student) => (
        <StudentCard student={student} detail={getDetail?.(student.id)} onPress={() => selectStudent(student)} />
      )}
    />
  );
}
