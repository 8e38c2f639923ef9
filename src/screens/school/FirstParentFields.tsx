import type { Account, CommandInput } from '@rehal/domain';
import { useState } from 'react';
import { Button, ChoiceField, FieldFrame, TextField } from '../../components';
import type { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { AccountCard } from '../accounts/AccountCard';
import { ParentSearch } from '../accounts/FoundPeople';

const PARENT_KINDS = ['none', 'new', 'existing'] as const;

export function FirstParentFields({
  form,
}: {
  form: ReturnType<typeof useSavingForm<CommandInput<'registerStudent'>, unknown>>;
}) {
  const { t } = useWords('accounts');
  const [chosen, setChosen] = useState<Account>();
  const { parent } = form.values;
  function choose(account?: Account) {
    setChosen(account);
    form.set('parent.id', account?.id ?? '');
  }
  return (
    <>
      <ChoiceField
        label={t('common:roles.parent')}
        choices={PARENT_KINDS.map((value) => ({ value, label: t(`links.kinds.${value}`) }))}
        value={parent.kind}
        onChange={(kind) => form.set('parent', { id: '', name: '', login_id: '', ...parent, kind })}
      />
      {parent.kind === 'new' && (
        <>
          <TextField label={t('links.parentName')} kind="name" {...form.field('parent.name')} />
          <TextField
            label={t('links.parentLogin')}
            hint={t('links.parentLoginHint')}
            kind="code"
            {...form.field('parent.login_id')}
          />
        </>
      )}
      {parent.kind === 'existing' && (
        <FieldFrame label={t('links.parentAccount')} error={form.field('parent.id').error}>
          {chosen ? (
            <AccountCard account={chosen}>
              <Button kind="soft" size="compact" label={t('links.chooseOther')} onPress={() => choose()} />
            </AccountCard>
          ) : (
            <ParentSearch onPick={choose} />
          )}
        </FieldFrame>
      )}
    </>
  );
}
