import { DAYS_OF_WEEK, letterheadOf, SCHOOL_ID, ZONES } from '@rehal/domain';
import { MOST_BANK_ACCOUNTS, settingsInput } from '@rehal/domain/school/commands';
import Plus from 'lucide-react-native/icons/plus';
import {
  Button,
  Card,
  ChoiceField,
  Deferred,
  FormPage,
  Group,
  ManyChoiceField,
  TextField,
  toast,
} from '../../components';
import { useSchool } from '../../context/school';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useEditSchool } from '../../services/school/manage';
import { OneFileField } from '../files/FilesField';
import { useEditForm } from './useEditForm';

const LETTERHEAD_FIELDS = [
  ['name', 'name'],
  ['foundation', 'name'],
  ['address', 'text'],
  ['city', 'name'],
  ['phone', 'phone'],
  ['nsm', 'number'],
  ['npsn', 'number'],
  ['head_name', 'name'],
  ['head_number', 'number'],
] as const;
const JUZ_DIVISIONS = ['madinah', 'kemenag'] as const;

export function SchoolSettingsPage() {
  const { t, show } = useWords('school');
  const school = useSchool();
  const { bank_accounts, zone, school_days, juz_division } = school;
  const navigation = useNavigator();
  const edit = useEditSchool();
  const form = useEditForm({
    schema: settingsInput,
    initial: { ...letterheadOf(school), bank_accounts, zone, school_days, juz_division },
    keepAs: `settings/${useSession().account.id}`,
    save: (changes) => edit.run(changes),
    onSaved() {
      toast(t('common:saved'));
      navigation.goBack();
    },
  });
  const banks = form.values.bank_accounts;

  return (
    <FormPage title={t('settings.title')} subtitle={t('settings.subtitle')} form={form}>
      <Group label={t('settings.letterhead')} />
      {LETTERHEAD_FIELDS.map(([name, kind]) => (
        <TextField key={name} label={t(`settings.${name}`)} kind={kind} {...form.field(name)} />
      ))}
      <Deferred>
        <OneFileField label={t('settings.logo')} collection="school" record={SCHOOL_ID} {...form.field('logo_url')} />

        <Group label={t('settings.banks')}>
          {banks.map((_, index) => (
            <Card key={index}>
              <TextField label={t('settings.bank')} kind="name" {...form.field(`bank_accounts.${index}.bank`)} />
              <TextField label={t('settings.number')} kind="number" {...form.field(`bank_accounts.${index}.number`)} />
              <TextField label={t('settings.holder')} kind="name" {...form.field(`bank_accounts.${index}.holder`)} />
              <Button
                kind="danger"
                size="compact"
                label={t('settings.dropBank')}
                onPress={() =>
                  form.set(
                    'bank_accounts',
                    banks.filter((_, other) => other !== index),
                  )
                }
              />
            </Card>
          ))}
          {banks.length < MOST_BANK_ACCOUNTS && (
            <Button
              kind="soft"
              icon={Plus}
              label={t('settings.addBank')}
              onPress={() => form.set('bank_accounts', [...banks, { bank: '', number: '', holder: form.values.name }])}
            />
          )}
        </Group>

        <Group label={t('settings.learning')} />
        <ChoiceField
          label={t('settings.zone')}
          choices={ZONES.map((value) => ({ value, label: value }))}
          {...form.field('zone')}
        />
        <ManyChoiceField
          label={t('settings.days')}
          choices={DAYS_OF_WEEK.map((value: number) => ({ value, label: show.weekday(value) }))}
          {...form.field('school_days')}
        />
        <ChoiceField
          label={t('settings.juz')}
          hint={t('settings.juzHint')}
          choices={JUZ_DIVISIONS.map((value) => ({ value, label: t(`settings.${value}`) }))}
          {...form.field('juz_division')}
        />
      </Deferred>
    </FormPage>
  );
}
