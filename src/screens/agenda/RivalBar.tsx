import type { AgendaEntry } from '@rehal/domain';
import { useState } from 'react';
import { Button, Notice, Sheet, type Press } from '../../components';
import { useWords } from '../../hooks/useWords';
import { EntryContent } from './EntryContent';

interface Props {
  rival: AgendaEntry;
  onKeepMine: Press;
  onKeepStored: Press;
}

/** Takes the place of Submit while the stored entry is newer than what the writer started from. */
export function RivalBar({ rival, onKeepMine, onKeepStored }: Props) {
  const { t } = useWords('agenda');
  const [isOpen, setOpen] = useState(false);
  const name = rival.corrected_by_name;
  return (
    <>
      <Notice text={name ? t('rival.byStaff', { name }) : t('rival.byTeacher')} />
      <Button label={t('rival.compare')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet
          title={t('rival.title')}
          onClose={() => setOpen(false)}
          footer={
            <>
              <Button label={t('rival.keepMine')} onPress={onKeepMine} />
              <Button kind="soft" label={t('rival.keepStored')} onPress={onKeepStored} />
            </>
          }
        >
          <EntryContent entry={rival} />
        </Sheet>
      )}
    </>
  );
}
