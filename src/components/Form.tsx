import type { Reason } from '@rehal/domain';
import type { ReactNode } from 'react';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import type { SavingForm } from '../hooks/useSavingForm';
import { useWords } from '../hooks/useWords';
import { Button } from './Button';
import { Notice, ProblemNotice } from './Notice';
import { confirmDiscard } from './overlays';
import { Page, type PageProps } from './Page';
import { Sheet, type SheetProps } from './Sheet';
import { Placeholders } from './states';

const RETRYABLE_REASONS: (Reason | undefined)[] = ['offline', 'timeout', 'server-busy', 'storage-down'];

interface FormProps {
  form: SavingForm;
  /** "Save" unless given. */
  submitLabel?: string;
  /** `danger` for a submit that rejects, voids or cancels a record. */
  submitKind?: 'solid' | 'danger';
  /** Above the button, such as a total or a run's progress. */
  footer?: ReactNode;
}

export function SubmitBar({ form, submitLabel, submitKind, footer }: FormProps) {
  const { t } = useWords('common');
  const label = RETRYABLE_REASONS.includes(form.problem?.reason) ? t('retry') : (submitLabel ?? t('save'));
  return (
    <>
      <ProblemNotice
        problem={form.problem}
        action={form.overwrite && { label: t('overwrite'), onPress: form.overwrite }}
      />
      {form.hasFieldErrors && <Notice tone="bad" text={t('checkFields')} />}
      {footer}
      <Button kind={submitKind} label={label} onPress={form.submit} busy={form.saving} needsNetwork={!form.problem} />
    </>
  );
}

/** A long form. Going back asks first. */
export function FormPage({
  form,
  submitLabel,
  submitKind,
  footer,
  children,
  ...page
}: FormProps & PageProps & { children: ReactNode }) {
  useLeaveGuard(form.isDirty, { isSaved: form.isSaved, onDiscard: form.discard });
  return (
    <Page
      {...page}
      footer={<SubmitBar form={form} submitLabel={submitLabel} submitKind={submitKind} footer={footer} />}
    >
      {form.isReady ? children : <Placeholders count={0} />}
    </Page>
  );
}

/** A short form. Closing it asks first. */
export function FormSheet({
  form,
  submitLabel,
  submitKind,
  footer,
  onClose,
  children,
  ...sheet
}: FormProps & SheetProps) {
  async function close() {
    if (form.isDirty && !form.isSaved() && !(await confirmDiscard())) return;
    form.discard();
    onClose();
  }
  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={<SubmitBar form={form} submitLabel={submitLabel} submitKind={submitKind} footer={footer} />}
    >
      {form.isReady ? children : <Placeholders count={0} />}
    </Sheet>
  );
}
