import { clubGradeSentence, clubPredicateText, type ClubGrade, type ClubGridLine } from '@rehal/domain';
import { clubSentenceInput } from '@rehal/domain/clubs/commands';
import { Button, FormSheet, Line, TextField } from '../../components';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';

interface Props {
  clubName: string;
  line: ClubGridLine;
  grade: ClubGrade;
  /** Changes the grid, which is saved as a whole. */
  onChange: (grade: ClubGrade | null) => void;
  onClose: () => void;
}

export function SentenceSheet({ clubName, line, grade, onChange, onClose }: Props) {
  const { t, language } = useWords('clubs');
  const { predicate } = grade;
  const suggested = clubGradeSentence(clubName, { predicate, sentence: null }, line);
  function finish(changed: ClubGrade | null) {
    onChange(changed);
    onClose();
  }
  const form = useSavingForm({
    schema: clubSentenceInput,
    initial: { sentence: grade.sentence ?? suggested },
    save: async ({ sentence }) => finish({ predicate, sentence: sentence.trim() === suggested ? null : sentence }),
  });
  return (
    <FormSheet
      title={line.name}
      subtitle={clubPredicateText(predicate, language)}
      form={form}
      submitLabel={t('common:done')}
      onClose={onClose}
    >
      <TextField label={t('results.sentence')} kind="paragraphs" {...form.field('sentence')} />
      <Line>
        <Button
          kind="soft"
          size="share"
          label={t('results.useSuggestion')}
          onPress={() => form.set('sentence', suggested)}
        />
        <Button kind="danger" size="share" label={t('results.clear')} onPress={() => finish(null)} />
      </Line>
    </FormSheet>
  );
}
