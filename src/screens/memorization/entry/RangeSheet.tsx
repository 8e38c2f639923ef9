import {
  ayahPlace,
  ayahsInSurah,
  everyJuz,
  juzStretch,
  pageOfAyah,
  PORTION_UNITS,
  portionOfChoice,
  Problem,
  type JuzDivision,
  type OtherMaterial,
  type PortionChoice,
  type Stretch,
} from '@rehal/domain';
import { useState } from 'react';
import { Button, Card, Line, Sheet, Text, TextField } from '../../../components';
import { useHifzWords } from '../useHifzWords';
import { PortionHeading } from './PortionHeading';
import { Segments } from '../Segments';
import { SurahField } from './SurahField';

const ENDS = ['from', 'to'] as const;

function choiceFor(portion: readonly Stretch[], unit: PortionChoice['unit'], division: JuzDivision): PortionChoice {
  const endAt = (serial = 1) => {
    const [surah, ayah] = ayahPlace(serial);
    const juz = everyJuz().find((each) => juzStretch(each, division).to >= serial);
    return { surah, number: String({ ayah, surah, juz, page: pageOfAyah(serial), item: serial }[unit]) };
  };
  return { unit, from: endAt(portion[0]?.from), to: endAt(portion.at(-1)?.to) };
}

function attempt(choose: () => Stretch[]): { chosen?: Stretch[]; problem?: Problem } {
  try {
    return { chosen: choose() };
  } catch (error) {
    if (error instanceof Problem) return { problem: error };
    throw error;
  }
}

interface Props {
  /** Where the fields start. */
  portion: readonly Stretch[];
  material: OtherMaterial | null;
  onPick: (portion: Stretch[]) => void;
  onClose: () => void;
}

/** Chooses a range by ayah, page, surah or juz, or by item for other material. */
export function RangeSheet({ portion, material, onPick, onClose }: Props) {
  const { t, show, division } = useHifzWords();
  const [choice, setChoice] = useState(() => choiceFor(portion, material ? 'item' : 'ayah', division));
  const { chosen, problem } = attempt(() => portionOfChoice(choice, division, material?.item_count));
  const { unit } = choice;
  const namesSurahs = unit === 'ayah' || unit === 'surah';

  function chooseSurah(end: (typeof ENDS)[number], surah: number) {
    const to = { surah, number: String(ayahsInSurah(surah)) };
    setChoice({ ...choice, to, ...(end === 'from' && { from: { surah, number: '1' } }) });
  }
  function pick() {
    if (chosen) onPick(chosen);
    onClose();
  }

  return (
    <Sheet
      title={t('range.title')}
      onClose={onClose}
      footer={<Button label={t('range.use')} disabled={!chosen} onPress={pick} />}
    >
      {!material && (
        <Segments
          label={t('range.by')}
          choices={PORTION_UNITS.map((value) => ({ value, label: t(`range.units.${value}`) }))}
          value={unit}
          onChange={(next) => setChoice(choiceFor(chosen ?? portion, next, division))}
        />
      )}
      {ENDS.map((end) => (
        <Line key={end}>
          {namesSurahs && (
            <SurahField
              label={t(`range.${end}.surah`)}
              value={choice[end].surah}
              onChange={(surah) => chooseSurah(end, surah)}
            />
          )}
          {unit !== 'surah' && (
            <TextField
              grow
              kind="number"
              label={t(`range.${end}.${unit}`)}
              value={choice[end].number}
              onChange={(number) => setChoice({ ...choice, [end]: { ...choice[end], number } })}
              error={problem && (problem.field ?? 'to') === end ? show.problem(problem) : undefined}
            />
          )}
        </Line>
      ))}
      {namesSurahs && (
        <Text kind="small" ink="muted">
          {t('range.backwardHint')}
        </Text>
      )}
      <Card>
        <PortionHeading portion={chosen ?? []} material={material} />
      </Card>
    </Sheet>
  );
}
