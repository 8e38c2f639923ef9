import { byName, matchesSearch, type ClubStudent } from '@rehal/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { FilterChips, SearchPill } from '../../components';
import { useWords } from '../../hooks/useWords';

const QUICK_TO_SCAN = 20;

/** Search and class chips, for a list of members that is too long to scan. */
export function useMemberFilter<Member extends ClubStudent>(members: readonly Member[]) {
  const { t } = useWords('clubs');
  const [typed, setTyped] = useState('');
  const [chosenClass, setChosenClass] = useState('');
  const isLong = members.length > QUICK_TO_SCAN;
  const classNames = [...new Set(members.map((member) => member.class_name))].sort((a, b) =>
    byName({ name: a }, { name: b }),
  );
  const className = isLong && classNames.includes(chosenClass) ? chosenClass : '';
  const isSearching = isLong && typed.trim() !== '';
  const choices = ['', ...classNames].map((value) => ({ value, label: value || t('common:all') }));

  return {
    isSearching,
    shown: members.filter((member) =>
      isSearching
        ? matchesSearch(typed, member.name, member.class_name)
        : !className || member.class_name === className,
    ),
    /** The empty state, when it is the search that emptied the list. */
    noMatch: isSearching ? { icon: SearchX, title: t('noMatch'), hint: t('common:students.noneHint') } : null,
    toolbar: isLong && (
      <>
        <SearchPill label={t('findMember')} value={typed} onChange={setTyped} />
        {!isSearching && classNames.length > 1 && (
          <FilterChips label={t('common:class')} choices={choices} value={className} onChange={setChosenClass} />
        )}
      </>
    ),
  };
}
