import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { Button, Group, Notice, RowItem, Rows, toast } from '../../components';
import { useSchool } from '../../context/school';
import { useWords } from '../../hooks/useWords';

export function BankAccounts() {
  const { t } = useWords('finance');
  const { bank_accounts } = useSchool();
  if (bank_accounts.length === 0) return <Notice tone="neutral" text={t('bill.noAccount')} />;

  async function copy(number: string) {
    // Banking apps refuse a pasted number that holds spaces, dots or dashes.
    if (await setStringAsync(number.replace(/[\s.-]/g, ''))) toast(t('bill.copied'));
  }
  return (
    <Group label={t('bill.transferTo')}>
      <Rows>
        {bank_accounts.map(({ bank, number, holder }) => (
          <RowItem
            key={`${bank} ${number}`}
            label={bank}
            title={number}
            facts={t('bill.holder', { name: holder })}
            trailing={
              <Button kind="soft" size="compact" icon={Copy} label={t('bill.copy')} onPress={() => copy(number)} />
            }
          />
        ))}
      </Rows>
    </Group>
  );
}
