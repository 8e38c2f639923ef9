import { searchKeyOf, type Student } from '@rehal/domain';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { FilterChips, SearchPill } from '../../components';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useClasses, useRoster, useStudentSearch } from '../../services/school/directory';
import { derive, type Loadable } from '../../utils/loadable';

/** Lets a teacher or staff find students by class or by search. Gives a ListPage its toolbar, read and empty state. */
export function useStudentFinder() {
  const { t } = useWords('common');
  const { account } = useSession();
  const [typed, setTyped] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const classes = useClasses();
  const all = classes.data ?? [];
  const room =
    all.find(({ id }) => id === chosenId) ?? all.find((each) => each.homeroom_teacher_id === account.id) ?? all[0];
  const roster = useRoster(room?.id, useToday());
  const found = useStudentSearch(typed);
  const isSearching = searchKeyOf(typed) !== null;
  const read: Loadable<Student[]> = isSearching ? found : room ? roster : derive(classes, () => []);

  return {
    read,
    /** The class being shown; none while searching. */
    room: isSearching ? undefined : room,
    empty: { icon: Users, title: t('students.none'), hint: t('students.noneHint') },
    toolbar: (
      <>
        <SearchPill label={t('students.search')} value={typed} onChange={setTyped} />
        {!isSearching && room && (
          <FilterChips
            label={t('class')}
            choices={all.map(({ id, name }) => ({ value: id, label: name }))}
            value={room.id}
            onChange={setChosenId}
          />
        )}
      </>
    ),
  };
}
