import { signInInput } from '@rehal/domain/accounts/signIn';
import { useState } from 'react';
import { Button, Notice, ProblemNotice, Sheet, TextField } from '../../components';
import { useServices } from '../../context/services';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { askForReset } from '../../services/accounts/signIn';

const resetInput = signInInput.pick({ identifier: true });

export function ResetSheet({ identifier, onClose }: { identifier: string; onClose: () => void }) {
  const { t, language } = useWords('accounts');
  const { firebase } = useServices();
  const [outcome, setOutcome] = useState<'mail' | 'office'>();
  const form = useSavingForm({
    schema: resetInput,
    initial: { identifier },
    save: (typed) => askForReset(firebase, typed.identifier, language),
    onSaved: (route) => setOutcome(route),
  });
  return (
    <Sheet
      title={t('reset.title')}
      onClose={onClose}
      footer={
        outcome ? (
          <Button label={t('common:done')} onPress={onClose} />
        ) : (
          <Button label={t('reset.send')} busy={form.saving} onPress={form.submit} />
        )
      }
    >
      {outcome ? (
        <Notice tone={outcome === 'mail' ? 'good' : 'waiting'} text={t(`reset.${outcome}`)} />
      ) : (
        <TextField
          label={t('signIn.identifier')}
          hint={t('reset.hint')}
          kind="code"
          onSubmitEditing={form.submit}
          {...form.field('identifier')}
        />
      )}
      <ProblemNotice problem={form.problem} />
    </Sheet>
  );
}
