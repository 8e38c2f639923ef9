import { ayahsInSurah, findSurahs, MUSHAF, surahName } from '@rehal/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import {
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

const SURAHS_LISTED = 11;

function SurahSheet({ label, value, onChange, onClose }: Editable<number> & { onClose: () => void }) {
  const { t } = useWords('memorization');
  const [typed, setTyped] = useState('');
  const nearby = Math.max(0, Math.min(value - Math.ceil(SURAHS_LISTED / 2), MUSHAF.surahs - SURAHS_LISTED));
  const first = typed.trim() ? 0 : nearby;
  const surahs = findSurahs(typed).slice(first, first + SURAHS_LISTED);
  return (
    <Sheet title={label} onClose={onClose}>
      <SearchPill label={t('range.search')} value={typed} onChange={setTyped} />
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
