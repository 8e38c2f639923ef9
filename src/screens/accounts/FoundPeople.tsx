import { searchKeyOf, type Account } from '@rehal/domain';
import { useState } from 'react';
import { Button, dotted, Loaded, Placeholders, RowItem, Rows, SearchPill, Text } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useAccountSearch } from '../../services/accounts/manage';
import { derive, type Loadable } from '../../utils/loadable';

interface Props<Person> {
  read: Loadable<Person[]>;
  factsOf: (person: Person) => string;
  onPick: (person: Person) => unknown;
  /** While the pick is being saved. */
  busy?: boolean;
}

/** A search's results, to pick one from. */
export function FoundPeople<Person extends { id: string; name: string }>({
  read,
  factsOf,
  onPick,
  busy,
}: Props<Person>) {
  const { t } = useWords('accounts');
  if (busy) return <Placeholders count={1} />;
  return (
    <Loaded read={read} small>
      {(people) => (
        <>
          {people.length > 0 ? (
            <Rows>
              {people.map((person) => (
                <RowItem key={person.id} title={person.name} facts={factsOf(person)} onPress={() => onPick(person)} />
              ))}
            </Rows>
          ) : (
            !read.loadMore && <Text ink="muted">{t('list.noMatch')}</Text>
          )}
          {read.loadMore && <Button kind="quiet" label={t('common:more')} onPress={read.loadMore} />}
        </>
      )}
    </Loaded>
  );
}

/** Finds an adult's account, to be a student's parent. */
export function ParentSearch(picking: Pick<Props<Account>, 'onPick' | 'busy'>) {
  const { t } = useWords('accounts');
  const [typed, setTyped] = useState('');
  const found = derive(useAccountSearch(typed), (all) =>
    all.filter(({ active, roles }) => active && !roles.includes('student')),
  );
  const factsOf = ({ roles, login_id }: Account) => dotted(...roles.map((role) => t(`common:roles.${role}`)), login_id);
  return (
    <>
      <SearchPill label={t('list.search')} value={typed} onChange={setTyped} />
      {searchKeyOf(typed) !== null && <FoundPeople read={found} factsOf={factsOf} {...picking} />}
    </>
  );
}
