import { searchKeyOf, type Account, type Student } from '@rehal/domain';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { dotted, Group, Loaded, Monogram, RoundButton, RowItem, Rows, SearchPill, Sheet } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useStudentSearch } from '../../services/school/directory';
import type { Loadable } from '../../utils/loadable';
import { FoundPeople } from './FoundPeople';
import { useParentLink } from './useParentLink';

const factsOf = ({ class_name, nis, nisn }: Student) => dotted(class_name, nis ?? nisn);

function ChildSheet({ parent, onClose }: { parent: Account; onClose: () => void }) {
  const { t } = useWords('accounts');
  const [typed, setTyped] = useState('');
  const found = useStudentSearch(typed);
  const { change, busy } = useParentLink();
  return (
    <Sheet title={t('links.addChild')} subtitle={parent.name} onClose={onClose}>
      <SearchPill label={t('common:students.search')} value={typed} onChange={setTyped} />
      {searchKeyOf(typed) !== null && (
        <FoundPeople
          read={found}
          busy={busy}
          factsOf={factsOf}
          onPick={async (child) => (await change('link', parent, child)) && onClose()}
        />
      )}
    </Sheet>
  );
}

export function LinkedChildren({ parent, read }: { parent: Account; read: Loadable<Student[]> }) {
  const { t } = useWords('accounts');
  const [isLinking, setLinking] = useState(false);
  const { change, busy } = useParentLink();
  return (
    <Group label={t('profile.children')}>
      <Loaded read={read} small>
        {(children) => (
          <Rows>
            {children.map((child) => (
              <RowItem
                key={child.id}
                leading={<Monogram name={child.name} size={36} />}
                title={child.name}
                facts={factsOf(child)}
                trailing={
                  <RoundButton
                    kind="quiet"
                    icon={Unlink}
                    busy={busy}
                    label={t('links.unlinkNamed', { name: child.name })}
                    needsNetwork
                    onPress={() => change('unlink', parent, child)}
                  />
                }
              />
            ))}
            <RowItem icon={Link} title={t('links.addChild')} needsNetwork onPress={() => setLinking(true)} />
          </Rows>
        )}
      </Loaded>
      {isLinking && <ChildSheet parent={parent} onClose={() => setLinking(false)} />}
    </Group>
  );
}
