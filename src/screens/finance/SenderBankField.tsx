import { useState } from 'react';
import { PickerField, TextField, type Editable } from '../../components';
import { useWords } from '../../hooks/useWords';

const USUAL_BANKS = 'BRI BSI BCA Mandiri BNI BTN Muamalat SeaBank DANA GoPay OVO ShopeePay'.split(' ');

export function SenderBankField({ label, ...field }: Editable<string>) {
  const { t } = useWords('finance');
  const [isOther, setOther] = useState(field.value !== '' && !USUAL_BANKS.includes(field.value));
  return (
    <>
      <PickerField<string | null>
        label={label}
        choices={[...USUAL_BANKS, null].map((value) => ({ value, label: value ?? t('proof.otherBank') }))}
        value={isOther ? null : field.value}
        error={isOther ? undefined : field.error}
        onChange={(bank) => {
          setOther(bank === null);
          field.onChange(bank ?? '');
        }}
      />
      {isOther && <TextField label={t('proof.bankName')} {...field} />}
    </>
  );
}
