import { ayahsInSurah, findSurahs, MUSHAF, surahName } from '@rehal/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import {
  Button,
  FieldFrame,
  Glyph,
  RowItem,
  Rows,
  SearchPill,
  Sheet,
  Text,
  Touch,
  useFieldStyles,
  type Editable,
} from '../../../components';
import { useWords } from '../../../hooks/useWords';

const COLLAPSED_ROW_COUNT = 11;

function SurahSheet({ label, value, onChange, onClose }: Editable<number> & { onClose: () => void }) {
  const { t } = useWords('memorization');
  const [query, setQuery] = useState('');
  const [isExpanded, setExpanded] = useState(false);
  const matches = findSurahs(query);
  // Without a query, the collapsed list is centered on the selected surah.
  const centeredIndex = Math.max(
    0,
    Math.min(value - Math.ceil(COLLAPSED_ROW_COUNT / 2), MUSHAF.surahs - COLLAPSED_ROW_COUNT),
  );
  const startIndex = query.trim() ? 0 : centeredIndex;
  const surahs = isExpanded ? matches : matches.slice(startIndex, startIndex + COLLAPSED_ROW_COUNT);
  return (
    <Sheet title={label} onClose={onClose}>
      <SearchPill label={t('range.search')} value={query} onChange={setQuery} />
      {surahs.length === 0 && <Text ink="muted">{t('range.noSurah')}</Text>}
      <Rows>
        {surahs.map((surah) => (
          <RowItem
            key={surah}
            title={`${surah}. ${surahName(surah)}`}
            facts={t('ayahs', { count: ayahsInSurah(surah) })}
            onPress={() => {
              onChange(surah);
              onClose();
            }}
          />
        ))}
      </Rows>
      {surahs.length < matches.length && (
        <Button kind="soft" label={t('range.showAll')} onPress={() => setExpanded(true)} />
      )}
    </Sheet>
  );
}

export function SurahField(field: Editable<number>) {
  const styles = useFieldStyles();
  const [isOpen, setOpen] = useState(false);
  const name = surahName(field.value);
  return (
    <FieldFrame label={field.label} grow>
      <Touch aria-label={`${field.label}: ${name}`} onPress={() => setOpen(true)} style={styles.box}>
        <Text grow>{name}</Text>
        <Glyph icon={ChevronDown} size={16} />
      </Touch>
      {isOpen && <SurahSheet {...field} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}
