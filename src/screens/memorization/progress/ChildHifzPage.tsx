import { dotted } from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { useFamilyStudents } from '../../../services/school/directory';
import { ChildPicker, ForChosenChild } from '../../students/ChildPicker';
import { HifzPage } from './HifzPage';

export function ChildHifzPage() {
  const { t } = useWords('memorization');
  const family = useFamilyStudents();
  return (
    <ForChosenChild title={t('title')}>
      {(studentId) => {
        const child = family.data?.find(({ id }) => id === studentId);
        return (
          <HifzPage
            title={t('title')}
            subtitle={dotted(child?.name, child?.class_name)}
            toolbar={<ChildPicker />}
            studentId={studentId}
            student={{ ...family, data: child }}
          />
        );
      }}
    </ForChosenChild>
  );
}
