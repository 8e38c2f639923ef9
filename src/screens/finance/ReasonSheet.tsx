import { reasonInput } from '@rehal/domain/finance/inputs';
import type { ReactNode } from 'react';
import { ChoiceField, FormSheet, TextField } from '../../components';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';

interface Props {
  /** Also the button's label. */
  title: string;
  subtitle: string;
  suggestions?: string[];
  save: (reason: string) => Promise<unknown>;
  onClose: () => void;
  onSaved?: () => void;
  children?: ReactNode;
}

/** Asks why, before a rejection, a void or a cancellation. */
export function ReasonSheet({ suggestions, save, onSaved, children, ...sheet }: Props) {
  const { t } = useWords('finance');
  const form = useSavingForm({
    schema: reasonInput,
    initial: { reason: '' },
    save: ({ reason }) => save(reason),
    onSaved: onSaved ?? sheet.onClose,
  });
  const reason = form.field('reason');
  return (
    <FormSheet {...sheet} form={form} submitLabel={sheet.title} submitKind="danger">
      {suggestions && (
        <ChoiceField
          label={t('review.usualReasons.label')}
          choices={suggestions.map((value) => ({ value, label: value }))}
          value={reason.value}
          onChange={reason.onChange}
        />
      )}
      <TextField label={t('reason')} hint={t('review.familyReads')} {...reason} />
      {children}
    </FormSheet>
  );
}
