import {
  clubPredicateText,
  getClubPublicationState,
  isClubResultDue,
  openClubTerms,
  sameTerm,
  termKey,
  termOf,
  termSpan,
  type Club,
  type ClubGridLine,
  type ClubPredicate,
  type ClubResultDraft,
  type Term,
} from '@rehal/domain';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { askUser, Button, confirmDiscard, Line, ListPage, PeriodStepper, Pill, Text } from '../../components';
import { useSchool } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useParams } from '../../navigation/types';
import { useClubGrid } from '../../services/clubs/results';
import { ready } from '../../utils/loadable';
import { GradeAllCard, GradeLine } from './GradeLine';
import { SentenceSheet } from './SentenceSheet';
import { useGridForm } from './useGridForm';
import { useMemberFilter } from './useMemberFilter';
import { useStableCallback } from '../../hooks/useStableCallback';
import { WhenLoaded } from '../../components/WhenLoaded';

interface TermChoice {
  term: Term;
  onTerm: (term: Term) => void;
}

function OpenTermStepper({ term, onTerm }: TermChoice) {
  const { show } = useWords('clubs');
  const terms = openClubTerms(useSchool());
  const position = terms.findIndex((each) => sameTerm(each, term));
  return (
    <PeriodStepper
      text={show.term(term)}
      onStep={(by) => onTerm(termOf(terms[position + by] ?? term))}
      atStart={position <= 0}
      atEnd={position === terms.length - 1}
    />
  );
}

interface Grid {
  club: Club;
  lines: ClubGridLine[];
  draft: ClubResultDraft | null;
}

function GridFooter({ lines, draft, form }: Grid & { form: ReturnType<typeof useGridForm> }) {
  const { t } = useWords('clubs');
  const progress = { done: lines.filter(({ id }) => form.grades[id]).length, total: lines.length };
  const savedState = getClubPublicationState(draft, lines);
  const state = savedState === 'published' && form.isDirty ? 'outdated' : savedState;
  // Publishing an empty grid is valid only as the withdrawal of published results.
  const canPublish = progress.done > 0 || Boolean(draft?.published_revision);
  async function publish() {
    if (
      await askUser({
        title: t('results.publishAsk'),
        body: t('results.publishBody', progress),
        confirm: t('results.publish'),
      })
    )
      await form.saveGrades(true);
  }
  return (
    <>
      <Line>
        <Text kind="label" grow>
          {t('results.graded', progress)}
        </Text>
        <Pill label={t(`results.state.${state}`)} tone={state === 'published' ? 'good' : 'waiting'} />
      </Line>
      <Line>
        <Button
          kind="soft"
          size="share"
          label={t('results.saveDraft')}
          disabled={!form.isDirty || form.busy}
          needsNetwork
          onPress={() => form.saveGrades(false)}
        />
        <Button
          size="share"
          label={t('results.publish')}
          disabled={!canPublish}
          busy={form.busy}
          needsNetwork
          onPress={publish}
        />
      </Line>
    </>
  );
}

function ResultsGrid({ term, onTerm, ...grid }: Grid & TermChoice) {
  const { t, language } = useWords('clubs');
  const { club, lines, draft } = grid;
  const semester = termSpan(useSchool(), term);
  const form = useGridForm(club.id, term, draft);
  const filter = useMemberFilter(lines);
  const [edited, setEdited] = useState<ClubGridLine | null>(null);
  const editedGrade = edited && form.grades[edited.id];
  const gradeOne = useStableCallback((line: ClubGridLine, predicate: ClubPredicate) =>
    form.setPredicate([line], predicate),
  );
  const due = filter.shown.filter((line) => isClubResultDue(line, semester));

  async function gradeAll(predicate: ClubPredicate) {
    const replaces = due.some(({ id }) => (form.grades[id]?.predicate ?? predicate) !== predicate);
    const body = t('results.replaceBody', { predicate: clubPredicateText(predicate, language) });
    if (!replaces || (await askUser({ title: t('results.replaceAsk'), body, confirm: t('results.replace') })))
      form.setPredicate(due, predicate);
  }
  async function switchTerm(nextTerm: Term) {
    if (form.isDirty && !(await confirmDiscard())) return;
    form.discardChanges();
    onTerm(nextTerm);
  }

  return (
    <>
      <ListPage
        dense
        initialRowCount={5}
        title={t('results.title')}
        subtitle={club.name}
        toolbar={<OpenTermStepper term={term} onTerm={switchTerm} />}
        above={
          <>
            {filter.toolbar}
            {due.length > 1 && <GradeAllCard count={due.length} onGrade={gradeAll} />}
          </>
        }
        footer={lines.length > 0 && <GridFooter {...grid} form={form} />}
        read={ready(filter.shown)}
        empty={filter.noMatch ?? { icon: Users, title: t('roster.empty'), hint: t('roster.emptyHint') }}
        row={(line) => (
          <GradeLine clubName={club.name} line={line} {...form.grades[line.id]} onGrade={gradeOne} onEdit={setEdited} />
        )}
      />
      {edited && editedGrade && (
        <SentenceSheet
          clubName={club.name}
          line={edited}
          grade={editedGrade}
          onChange={(grade) => form.updateGrades({ [edited.id]: grade })}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}

export function ResultsPage() {
  const { id } = useParams<'ClubResults'>();
  const { t } = useWords('clubs');
  const [term, setTerm] = useState(termOf(useSchool()));
  return (
    <WhenLoaded
      title={t('results.title')}
      toolbar={<OpenTermStepper term={term} onTerm={setTerm} />}
      read={useClubGrid(id, term)}
    >
      {(grid) => <ResultsGrid key={termKey(term)} {...grid} term={term} onTerm={setTerm} />}
    </WhenLoaded>
  );
}
