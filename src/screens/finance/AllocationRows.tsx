import type { Allocation } from '@rehal/domain';
import { dotted, RowItem, Stack, Text } from '../../components';
import { useWords } from '../../hooks/useWords';

interface Props {
  allocations: Allocation[];
  excess: number;
  onOpen?: (line: Allocation) => void;
}

const AT_THE_RIGHT = { alignItems: 'flex-end' } as const;

export function AllocationRows({ allocations, excess, onOpen }: Props) {
  const { t, show } = useWords('finance');
  return (
    <>
      {allocations.map((line) => (
        <RowItem
          key={line.bill_id}
          title={line.title}
          facts={dotted(line.student_name, line.class_name)}
          onPress={onOpen && (() => onOpen(line))}
          trailing={
            <Stack gap="none" style={AT_THE_RIGHT}>
              <Text kind="label">{show.rupiah(line.amount)}</Text>
              {line.amount < line.owed && (
                <Text kind="small" ink="waiting">
                  {t('remains', { amount: show.rupiah(line.owed - line.amount) })}
                </Text>
              )}
            </Stack>
          }
        />
      ))}
      {excess > 0 && <RowItem title={t('excess')} trailing={<Text kind="label">{show.rupiah(excess)}</Text>} />}
    </>
  );
}
