import { ADULT_ROLES, type Account } from '@rehal/domain';
import { accountsCommands } from '@rehal/domain/accounts/commands';
import { FormPage, ManyChoiceField, Notice, TextField, toast } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useAccount, useEditAccount, useOpenAccount } from '../../services/accounts/manage';
import { newId } from '../../utils/newId';
import { useEditForm } from '../school/useEditForm';

function AccountForm({ account, role = 'teacher' }: { account?: Account; role?: string }) {
  const { t } = useWords('accounts');
  const navigation = useNavigator();
  const open = useOpenAccount();
  const edit = useEditAccount();
  const isStudent = account?.roles.includes('student');
  const held: string[] = account && !isStudent ? account.roles : [role];
  const form = useEditForm({
    schema: accountsCommands.openAccount.input,
    initial: {
      id: account?.id ?? newId(),
      name: account?.name ?? '',
      roles: ADULT_ROLES.filter((each) => held.includes(each)),
      login_id: account?.login_id ?? '',
      other_login_id: account?.other_login_id ?? '',
      contact_email: account?.contact_email ?? '',
    },
    save: (changes, values) => (account ? edit.run({ ...changes, id: account.id }) : open.run(values)),
    onSaved({ id }) {
      toast(t('common:saved'));
      if (account) navigation.goBack();
      else navigation.replace('AccountFile', { id });
    },
  });

  return (
    <FormPage title={t(account ? 'form.edit' : 'list.add')} subtitle={account?.name} form={form}>
      {isStudent ? (
        <Notice tone="neutral" text={t('form.studentNote')} />
      ) : (
        <>
          <TextField label={t('form.name')} kind="name" {...form.field('name')} />
          <ManyChoiceField
            label={t('form.roles')}
            hint={t('form.rolesHint')}
            choices={ADULT_ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
            {...form.field('roles')}
          />
          <TextField label={t('form.login')} hint={t('form.loginHint')} kind="code" {...form.field('login_id')} />
          <TextField
            label={t('form.otherLogin')}
            hint={t('form.otherLoginHint')}
            kind="code"
            {...form.field('other_login_id')}
          />
        </>
      )}
      <TextField label={t('form.email')} hint={t('form.emailHint')} kind="email" {...form.field('contact_email')} />
    </FormPage>
  );
}

export const NewAccountPage = () => <AccountForm role={useParams<'NewAccount'>()?.role} />;

export function EditAccountPage() {
  const { t } = useWords('accounts');
  return (
    <WhenLoaded title={t('form.edit')} read={useAccount(useParams<'EditAccount'>().id)}>
      {(account) => <AccountForm account={account} />}
    </WhenLoaded>
  );
}
