import type { AgendaEntry } from '@rehal/domain';
import { Card, Stack, Text } from '../../components';
import { useWords } from '../../hooks/useWords';
import { FileTiles } from '../files/FileTiles';

export function EntryContent({ entry }: { entry: AgendaEntry }) {
  const { t, show } = useWords('agenda');
  const at = show.instant(entry.updated_at);
  return (
    <Card>
      <Text kind="title" selectable>
        {entry.topic}
      </Text>
      {(['material', 'notes'] as const)
        .filter((name) => entry[name])
        .map((name) => (
          <Stack key={name} gap="xs">
            <Text kind="group" ink="muted">
              {t(`fields.${name}`)}
            </Text>
            <Text selectable>{entry[name]}</Text>
          </Stack>
        ))}
      <FileTiles paths={entry.photo_urls} />
      <Text kind="small" ink="muted">
        {entry.corrected_by_name ? t('correctedAt', { at, name: entry.corrected_by_name }) : t('writtenAt', { at })}
      </Text>
    </Card>
  );
}
