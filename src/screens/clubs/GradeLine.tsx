import {
  CLUB_PREDICATES,
  clubGradeSentence,
  clubPredicateText,
  isStillInClub,
  type ClubGridLine,
  type ClubPredicate,
} from '@rehal/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { View } from 'react-native';
import { Card, dotted, Glyph, Line, Stack, Text, Touch } from '../../components';
import { useWords } from '../../hooks/useWords';
import { CORNER, SPACE, themed, THUMB, type Tone } from '../../theme';
import { preventLineBreaks } from '../../utils/preventLineBreaks';

export const PREDICATE_TONES: Record<ClubPredicate, Tone> = {
  excellent: 'good',
  good: 'accent',
  fair: 'neutral',
  needs_guidance: 'waiting',
};

const capitalsIn = (words: string) => words.replace(/[^A-Z]/g, '');

interface CellsProps {
  name: string;
  facts: string;
  value?: ClubPredicate;
  onChange: (predicate: ClubPredicate) => unknown;
}

/** A name, and the four predicates by their initials. */
function PredicateCells({ name, facts, value, onChange }: CellsProps) {
  const { language } = useWords('clubs');
  const styles = useStyles();
  return (
    <Line gap="none" role="radiogroup" aria-label={name}>
      <Stack gap="none" grow>
        <Text kind="label">{name}</Text>
        <Text kind="small" ink="muted">
          {facts}
        </Text>
      </Stack>
      {CLUB_PREDICATES.map((predicate) => {
        const label = clubPredicateText(predicate, language);
        const isChosen = predicate === value;
        return (
          <Touch
            key={predicate}
            role="radio"
            aria-label={label}
            aria-checked={isChosen}
            onPress={() => onChange(predicate)}
            style={[styles.cell, isChosen && styles.chosen]}
          >
            <Text kind="label" ink={isChosen ? 'onSolid' : 'accent'} maxFontSizeMultiplier={1.3}>
              {capitalsIn(label)}
            </Text>
          </Touch>
        );
      })}
    </Line>
  );
}

/** Grades everyone shown, and says what the initials stand for. */
export function GradeAllCard({ count, onGrade }: { count: number; onGrade: CellsProps['onChange'] }) {
  const { t, language } = useWords('clubs');
  // Non-breaking spaces make the legend wrap only between its entries.
  const legendEntries = CLUB_PREDICATES.map((predicate) => clubPredicateText(predicate, language)).map((words) =>
    preventLineBreaks(`${capitalsIn(words)}: ${words}`),
  );
  return (
    <Card>
      <PredicateCells name={t('results.setAll')} facts={t('members', { count })} onChange={onGrade} />
      <Text kind="small" ink="muted">
        {dotted(...legendEntries)}
      </Text>
    </Card>
  );
}

interface Props {
  clubName: string;
  line: ClubGridLine;
  predicate?: ClubPredicate;
  sentence?: string | null;
  onGrade: (line: ClubGridLine, predicate: ClubPredicate) => void;
  onEdit: (line: ClubGridLine) => void;
}

export const GradeLine = memo(function GradeLine({
  clubName,
  line,
  predicate,
  sentence = null,
  onGrade,
  onEdit,
}: Props) {
  const { t } = useWords('clubs');
  const styles = useStyles();
  const { name, class_name, present, total } = line;
  const facts = dotted(class_name, t('turnout', { present, total }), !isStillInClub(line) && t('roster.former'));
  return (
    <View style={styles.row}>
      <PredicateCells name={name} facts={facts} value={predicate} onChange={(chosen) => onGrade(line, chosen)} />
      {predicate && (
        <Touch aria-label={t('results.editSentence', { name })} onPress={() => onEdit(line)} style={styles.sentence}>
          <Text kind="small" ink={sentence ? 'text' : 'muted'} grow>
            {clubGradeSentence(clubName, { predicate, sentence }, line)}
          </Text>
          <Glyph icon={Pencil} ink="accent" size={16} />
        </Touch>
      )}
    </View>
  );
});

const useStyles = themed(({ hairline, page, soft, solid }) => ({
  row: { paddingVertical: SPACE.xs, borderBottomWidth: 1, borderColor: hairline },
  cell: {
    width: THUMB,
    height: THUMB,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    borderWidth: 2,
    borderColor: page,
    backgroundColor: soft,
  },
  chosen: { backgroundColor: solid },
  sentence: { minHeight: THUMB, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingRight: 14 },
}));
