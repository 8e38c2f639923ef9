import UserX from 'lucide-react-native/icons/user-x';
import { Fragment, type ReactNode } from 'react';
import { Blank, FilterChips, Page } from '../../components';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useFamilyStudents } from '../../services/school/directory';

/** Shown only to a parent of more than one child. The choice holds across every screen. */
export function ChildPicker({ onDark }: { onDark?: boolean }) {
  const { t } = useWords('common');
  const { studentId, switchTo } = useSession();
  const children = useFamilyStudents().data ?? [];
  if (children.length < 2) return null;
  // Brothers often share a first name such as Muhammad.
  const firstNames = children.map(({ name }) => name.split(' ')[0]);
  const areDistinct = new Set(firstNames).size === children.length;
  const choices = children.map(({ id, name }, index) => ({
    value: id,
    label: (areDistinct && firstNames[index]) || name,
  }));
  return (
    <FilterChips
      label={t('students.child')}
      choices={choices}
      value={studentId}
      onChange={(id) => switchTo({ studentId: id })}
      onDark={onDark}
    />
  );
}

/** Draws a family's page for the chosen child, afresh for each, so that nothing of one shows under another. */
export function ForChosenChild({ title, children }: { title: string; children: (studentId: string) => ReactNode }) {
  const { t } = useWords('common');
  const { studentId } = useSession();
  if (studentId) return <Fragment key={studentId}>{children(studentId)}</Fragment>;
  return (
    <Page title={title}>
      <Blank icon={UserX} title={t('students.noChild')} hint={t('students.noChildHint')} />
    </Page>
  );
}
