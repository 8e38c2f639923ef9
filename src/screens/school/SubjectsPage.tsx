import { byName, matchesSearch } from '@rehal/domain';
import { schoolCommands } from '@rehal/domain/school/commands';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import {
  Blank,
  Button,
  Deferred,
  DeferredList,
  FormSheet,
  Group,
  Line,
  Page,
  RowItem,
  Rows,
  SearchPill,
  Text,
  TextField,
} from '../../components';
import { useSchool } from '../../context/school';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useDropSubject, useSaveSubject } from '../../services/school/manage';
import { RemoveButton } from './RemoveButton';

const USUAL_SUBJECTS = [
  "Al-Qur'an Hadis",
  'Akidah Akhlak',
  'Fikih',
  'Sejarah Kebudayaan Islam',
  'Bahasa Arab',
  'Pendidikan Pancasila',
  'Bahasa Indonesia',
  'Bahasa Inggris',
  'Matematika',
  'Fisika',
  'Kimia',
  'Biologi',
  'Sejarah',
  'Ekonomi',
  'Geografi',
  'Sosiologi',
  'Informatika',
  'PJOK',
  'Seni Budaya',
];

function SubjectSheet({ subject, onClose }: { subject: string | null; onClose: () => void }) {
  const { t } = useWords('school');
  const drop = useDropSubject();
  const form = useSavingForm({
    schema: schoolCommands.saveSubject.input,
    initial: { name: subject ?? '', replaces: subject },
    save: useSaveSubject().run,
    onSaved: onClose,
  });
  return (
    <FormSheet title={t(subject ? 'subjects.edit' : 'subjects.add')} form={form} onClose={onClose}>
      <TextField
        label={t('subjects.name')}
        hint={subject ? t('subjects.renameHint') : undefined}
        kind="name"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      {subject !== null && (
        <RemoveButton
          label={t('common:remove')}
          question={t('subjects.dropTitle', { name: subject })}
          body={t('subjects.dropBody')}
          busy={drop.busy}
          onAgreed={() => drop.run({ name: subject }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}

function UsualSubject({ name }: { name: string }) {
  const { run, busy } = useSaveSubject();
  return (
    <Button
      kind="soft"
      size="compact"
      round
      icon={Plus}
      label={name}
      busy={busy}
      needsNetwork
      onPress={() => run({ name, replaces: null })}
    />
  );
}

export function SubjectsPage() {
  const { t } = useWords('school');
  const { subjects } = useSchool();
  const [edited, setEdited] = useState<string | null>();
  const [searchText, setSearchText] = useState('');
  const matches = subjects
    .filter((name) => matchesSearch(searchText, name))
    .sort((a, b) => byName({ name: a }, { name: b }));
  const suggestions = USUAL_SUBJECTS.filter((name) => !subjects.includes(name) && matchesSearch(searchText, name));
  return (
    <Page
      title={t('subjects.title')}
      subtitle={t('subjects.subtitle')}
      toolbar={<SearchPill label={t('subjects.search')} value={searchText} onChange={setSearchText} />}
      footer={<Button icon={Plus} label={t('subjects.add')} needsNetwork onPress={() => setEdited(null)} />}
    >
      {subjects.length === 0 && <Blank icon={BookOpen} title={t('subjects.none')} hint={t('subjects.noneHint')} />}
      {subjects.length > 0 && matches.length === 0 && (
        <Text ink="muted" center>
          {t('classes.noMatch')}
        </Text>
      )}
      {matches.length > 0 && (
        <Rows>
          <DeferredList initialCount={11}>
            {matches.map((name) => (
              <RowItem key={name} icon={BookOpen} title={name} onPress={() => setEdited(name)} />
            ))}
          </DeferredList>
        </Rows>
      )}
      {suggestions.length > 0 && (
        <Group label={t('subjects.usual')}>
          <Line wrap>
            <Deferred>
              {suggestions.map((name) => (
                <UsualSubject key={name} name={name} />
              ))}
            </Deferred>
          </Line>
        </Group>
      )}
      {edited !== undefined && <SubjectSheet subject={edited} onClose={() => setEdited(undefined)} />}
    </Page>
  );
}
