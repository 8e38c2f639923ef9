import { passwordChangeInput } from '@rehal/domain/accounts/signIn';
import { Button, FormSheet, Page, SubmitBar, Text, TextField, toast } from '../../components';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { replacePassword } from '../../services/accounts/signIn';

function usePasswordForm(onSaved?: () => void) {
  const { t } = useWords('accounts');
  const { firebase } = useServices();
  const { temporaryPassword } = useSession();
  const form = useSavingForm({
    schema: passwordChangeInput,
    initial: { current: temporaryPassword ?? '', password: '', again: '' },
    save: ({ current, password }) => replacePassword(firebase, current, password),
    onSaved() {
      toast(t('password.changed'));
      onSaved?.();
    },
  });
  const fields = (
    <>
      {!temporaryPassword && (
        <TextField
          label={t('password.current')}
          kind="password"
          autoComplete="current-password"
          {...form.field('current')}
        />
      )}
      <TextField
        label={t('password.new')}
        hint={t('password.rule')}
        kind="password"
        autoComplete="new-password"
        {...form.field('password')}
      />
      <TextField
        label={t('password.again')}
        kind="password"
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.field('again')}
      />
    </>
  );
  return { form, fields };
}

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useWords('accounts');
  const { form, fields } = usePasswordForm(onClose);
  return (
    <FormSheet title={t('password.change')} form={form} onClose={onClose}>
      {fields}
    </FormSheet>
  );
}

/** Stands in front of the app until a temporary password is replaced. */
export function FirstPasswordPage() {
  const { t } = useWords('accounts');
  const { account, signOut } = useSession();
  const { form, fields } = usePasswordForm();
  return (
    <Page title={t('password.first')} subtitle={account.name}>
      <Text ink="muted">{t('password.firstHint')}</Text>
      {fields}
      <SubmitBar form={form} />
      <Button kind="quiet" label={t('signOut')} onPress={signOut} />
    </Page>
  );
}
