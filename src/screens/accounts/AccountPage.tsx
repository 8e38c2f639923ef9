import type { Account } from '@rehal/domain';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { askUser, Button, Page, RoundButton, RowItem, Rows } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useAccount, useChildrenOf, useEditAccount } from '../../services/accounts/manage';
import { AccountCard } from './AccountCard';
import { IssuePasswordButton } from './IssuePasswordButton';
import { LinkedChildren } from './LinkedChildren';

function ActivityButton({ account: { id, name, active } }: { account: Account }) {
  const { t } = useWords('accounts');
  const edit = useEditAccount();
  const label = t(active ? 'account.deactivate' : 'account.activate');
  async function change() {
    const question = { title: t('account.deactivateTitle', { name }), body: t('account.deactivateBody') };
    if (!active || (await askUser({ ...question, confirm: label, danger: true })))
      await edit.run({ id, active: !active });
  }
  return <Button kind={active ? 'danger' : 'soft'} label={label} busy={edit.busy} needsNetwork onPress={change} />;
}

export function AccountPage() {
  const { t } = useWords('accounts');
  const { id } = useParams<'AccountFile'>();
  const navigation = useNavigator();
  const isOwn = useSession().account.id === id;
  const children = useChildrenOf(id);

  return (
    <WhenLoaded title={t('account.title')} read={useAccount(id)}>
      {(account) => (
        <Page
          title={t('account.title')}
          actions={
            <RoundButton
              icon={Pencil}
              label={t('form.edit')}
              needsNetwork
              onPress={() => navigation.navigate('EditAccount', { id })}
            />
          }
          footer={account.active && !isOwn && <IssuePasswordButton account={account} />}
        >
          <AccountCard account={account} />
          <Rows>
            <RowItem icon={IdCard} label={t('form.login')} title={account.login_id} />
            {account.other_login_id ? (
              <RowItem icon={IdCard} label={t('form.otherLogin')} title={account.other_login_id} />
            ) : null}
            <RowItem icon={Mail} label={t('form.email')} title={account.contact_email ?? t('account.noEmail')} />
            <RowItem
              icon={KeyRound}
              label={t('signIn.password')}
              title={t(
                account.has_signed_in && !account.must_change_password ? 'account.ownPassword' : 'account.noPassword',
              )}
            />
            {account.roles.includes('student') &&
              account.student_ids.map((studentId) => (
                <RowItem
                  key={studentId}
                  icon={UserRound}
                  title={t('account.studentRecord')}
                  onPress={() => navigation.navigate('StudentFile', { id: studentId })}
                />
              ))}
          </Rows>
          {!account.roles.includes('student') && <LinkedChildren parent={account} read={children} />}
          <ActivityButton account={account} />
        </Page>
      )}
    </WhenLoaded>
  );
}
