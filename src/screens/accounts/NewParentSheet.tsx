import type { Student } from '@rehal/domain';
import { accountsCommands } from '@rehal/domain/accounts/commands';
import { FormSheet, TextField } from '../../components';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useOpenAccount } from '../../services/accounts/manage';
import { newId } from '../../utils/newId';

export function NewParentSheet({ student, onClose }: { student: Student; onClose: () => void }) {
  const { t } = useWords('accounts');
  const form = useSavingForm({
    schema: accountsCommands.openAccount.input,
    initial: {
      id: newId(),
      name: '',
      roles: ['parent'],
      login_id: '',
      other_login_id: null,
      contact_email: null,
      child_id: student.id,
    },
    save: useOpenAccount().run,
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('links.newParent')} subtitle={student.name} form={form} onClose={onClose}>
      <TextField label={t('links.parentName')} kind="name" {...form.field('name')} />
      <TextField
        label={t('links.parentLogin')}
        hint={t('links.parentLoginHint')}
        kind="code"
        {...form.field('login_id')}
      />
    </FormSheet>
  );
}
