import { parseRupiah, rupiahInWords, rupiahText } from '@rehal/domain';
import { TextField, type Editable } from '../../components';
import { useWords } from '../../hooks/useWords';

/** A form holds a number until the user types, and text after that. Zero while it cannot be read. */
export const amountIn = (value: string | number): number => parseRupiah(String(value)) ?? 0;

/** The amount is read back beneath, where a missing zero is easy to see. */
export function RupiahField({ value = '', hint, ...field }: Editable<string, string | number | undefined>) {
  const { language } = useWords('finance');
  const amount = amountIn(value);
  const readBack = language === 'id' ? rupiahInWords : rupiahText;
  return (
    <TextField
      {...field}
      kind="number"
      value={typeof value === 'number' ? rupiahText(value).replace('Rp', '') : value}
      hint={hint ?? (amount > 0 ? readBack(amount) : undefined)}
    />
  );
}
