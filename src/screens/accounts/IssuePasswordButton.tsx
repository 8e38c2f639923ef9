import type { Account } from '@rehal/domain';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { askUser, Button, Card, Notice, Sheet, Text, toast } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useIssuePassword } from '../../services/accounts/manage';

function IssuedSheet({ account, password, onClose }: { account: Account; password: string; onClose: () => void }) {
  const { t } = useWords('accounts');
  async function copy() {
    await setStringAsync(t('issue.message', { name: account.name, login: account.login_id, password }));
    toast(t('issue.copied'));
  }
  return (
    <Sheet
      title={t('issue.title')}
      subtitle={account.name}
      onClose={onClose}
      footer={<Button icon={Copy} label={t('issue.copy')} onPress={copy} />}
    >
      <Card>
        <Text ink="muted" center selectable>
          {`${t('form.login')}: ${account.login_id}`}
        </Text>
        <Text kind="display" role="status" center selectable>
          {password}
        </Text>
      </Card>
      <Notice text={t('issue.once')} />
    </Sheet>
  );
}

/** The password lives only in this component's state, until its sheet is closed. */
export function IssuePasswordButton({ account, compact }: { account: Account; compact?: boolean }) {
  const { t } = useWords('accounts');
  const issue = useIssuePassword();
  const [password, setPassword] = useState<string>();
  async function make() {
    const question = { title: t('issue.askTitle'), body: t('issue.askBody', { name: account.name }) };
    if (await askUser({ ...question, confirm: t('issue.confirm'), danger: account.has_signed_in }))
      setPassword((await issue.run({ user_id: account.id })).password);
  }
  return (
    <>
      <Button
        kind={compact ? 'soft' : 'solid'}
        size={compact ? 'share' : 'full'}
        icon={KeyRound}
        label={t('issue.title')}
        busy={issue.busy}
        needsNetwork
        onPress={make}
      />
      {password ? <IssuedSheet account={account} password={password} onClose={() => setPassword(undefined)} /> : null}
    </>
  );
}
