import { hearingToday, RECITAL_GRADES, RECITAL_KINDS } from '@rehal/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import {
  Button,
  Card,
  ChoiceField,
  DayField,
  dotted,
  FilterChips,
  Line,
  Notice,
  ProblemNotice,
  RoundButton,
  Sheet,
  Text,
  TextField,
} from '../../../components';
import { useOnline } from '../../../context/connection';
import { useToday } from '../../../context/school';
import { useWords } from '../../../hooks/useWords';
import { EndNudge } from './EndNudge';
import { GradeButtons } from './GradeButtons';
import { PortionHeading } from './PortionHeading';
import { RangeSheet } from './RangeSheet';
import { Segments } from '../Segments';
import { UnheardButtons } from './UnheardButtons';
import { useConfirmedRemoval } from './useConfirmedRemoval';
import { useRecitalForm, type RecitalSubject } from './useRecitalForm';

type Entry = ReturnType<typeof useRecitalForm>;

function PortionCard({ entry: { range, material, form } }: { entry: Entry }) {
  const { t } = useWords('memorization');
  const [isChoosing, setChoosing] = useState(false);
  const { error } = form.field('ranges');
  return (
    <Card>
      <PortionHeading
        portion={range.portion}
        material={material}
        trailing={<RoundButton icon={Pencil} label={t('range.title')} onPress={() => setChoosing(true)} />}
      />
      {error && <Notice tone="bad" text={error} />}
      {range.count > 0 && (
        <EndNudge
          key={range.version}
          path={range.path}
          count={range.count}
          onChange={range.moveEnd}
          isQuran={!material}
        />
      )}
      {isChoosing && (
        <RangeSheet
          portion={range.portion}
          material={material}
          onPick={range.replacePortion}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}

function SendBar({ entry: { form, range, submitWithGrade }, isCorrection }: { entry: Entry; isCorrection: boolean }) {
  const { t } = useWords('memorization');
  const { problem, saving, values } = form;
  const isBlockedOffline = !useOnline() && !problem;
  const disabled = isBlockedOffline || range.count === 0;
  return (
    <>
      <ProblemNotice
        problem={problem}
        action={
          form.overwrite && {
            label: t('common:overwrite'),
            onPress: () => submitWithGrade(values.grade, form.overwrite),
          }
        }
      />
      {form.hasFieldErrors && <Notice tone="bad" text={t('common:checkFields')} />}
      {isCorrection ? (
        <Button
          label={t('common:save')}
          busy={saving}
          disabled={disabled}
          onPress={() => submitWithGrade(values.grade)}
        />
      ) : (
        <GradeButtons onGrade={submitWithGrade} sending={saving ? values.grade : null} disabled={disabled} />
      )}
      {(isBlockedOffline || !isCorrection) && (
        <Text kind="small" ink="muted" center>
          {t(isBlockedOffline ? 'common:offline.write' : 'entry.gradeSaves')}
        </Text>
      )}
    </>
  );
}

/** An ordinary entry is a nudge to the end of the range, then the grade. */
export function RecitalSheet(subject: RecitalSubject) {
  const { student, progress, materials, stored, onClose } = subject;
  const { t, show } = useWords('memorization');
  const today = useToday();
  const entry = useRecitalForm(subject);
  const { form } = entry;
  const { kind, date, material_id } = form.values;
  const removeAfterAsking = useConfirmedRemoval();
  const [showsDetails, setShowsDetails] = useState(Boolean(stored));
  const selectableMaterials = materials.filter(({ id, archived }) => !archived || id === material_id);
  const heard = date === today ? hearingToday(progress, today) : undefined;

  return (
    <Sheet
      title={student.name}
      subtitle={dotted(student.class_name, date && show.day(date))}
      onClose={entry.requestClose}
      footer={<SendBar entry={entry} isCorrection={Boolean(stored)} />}
    >
      <Segments
        label={t('entry.kind')}
        choices={RECITAL_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={entry.chooseKind}
      />
      {kind === 'tasmi' && (
        <Line>
          <TextField grow kind="name" label={t('entry.examiner')} {...form.field('examiner')} />
          <TextField grow kind="decimal" label={t('entry.score')} placeholder="0–100" {...form.field('score')} />
        </Line>
      )}
      {stored && (
        <ChoiceField
          label={t('entry.grade')}
          choices={RECITAL_GRADES.map((value) => ({ value, label: t(`grades.${value}`) }))}
          {...form.field('grade')}
        />
      )}
      <PortionCard entry={entry} />
      {selectableMaterials.length > 0 && (
        <FilterChips
          label={t('entry.material')}
          choices={[
            { value: null, label: t('quran') },
            ...selectableMaterials.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={material_id}
          onChange={entry.chooseMaterial}
        />
      )}
      {showsDetails && (
        <>
          <DayField label={t('common:date')} max={today} {...form.field('date')} />
          <TextField
            kind="paragraphs"
            lines={2}
            label={t('common:notes')}
            hint={t('entry.noteHint')}
            autoFocus={!stored}
            {...form.field('note')}
          />
        </>
      )}
      {stored ? (
        <Button
          kind="danger"
          label={t('entry.remove')}
          needsNetwork
          onPress={async () => (await removeAfterAsking(stored)) && onClose()}
        />
      ) : (
        <Line gap="none">
          {!showsDetails && (
            <Button kind="quiet" size="share" label={t('entry.details')} onPress={() => setShowsDetails(true)} />
          )}
          {!heard?.grade && <UnheardButtons student={student} date={date} marked={heard?.kind} onDone={onClose} />}
        </Line>
      )}
    </Sheet>
  );
}
