import { Loaded, PickerField, type Editable } from '../../components';
import type { Loadable } from '../../utils/loadable';

/** Picks one of the classes or the teachers, once they are read. */
export function NamedPicker<Item extends { id: string | null; name: string }>({
  read,
  ...field
}: Editable<Item['id'], unknown> & { read: Loadable<Item[]> }) {
  return (
    <Loaded read={read} small>
      {(all) => (
        <PickerField<Item['id']> choices={all.map(({ id, name }) => ({ value: id, label: name }))} {...field} />
      )}
    </Loaded>
  );
}
