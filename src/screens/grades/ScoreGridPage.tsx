import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { TextInput } from 'react-native';
import {
  askUser,
  Blank,
  Button,
  DeferredList,
  dotted,
  FormPage,
  Line,
  Notice,
  RoundButton,
  Stack,
  Text,
  toast,
} from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useDiscardAssessment, useScoreSheet, type ScoreSheet } from '../../services/grades/grades';
import { AssessmentSheet } from './AssessmentSheet';
import { ScoreLine } from './ScoreLine';
import { useScoreForm } from './useScoreForm';

function ScoreGrid({ sheet }: { sheet: ScoreSheet }) {
  const { assessment } = sheet;
  const { t, show } = useWords('grades');
  const navigation = useNavigator();
  const discard = useDiscardAssessment();
  const [inputs] = useState(() => new Map<number, TextInput | null>());
  const [isEditing, setEditing] = useState(false);
  const { form, lines, onType, forget, hasConflict, keepMine, keepTheirs } = useScoreForm(sheet);

  async function remove() {
    const title = t('remove.title', { name: assessment.name });
    if (!(await askUser({ title, body: t('remove.body'), confirm: t('common:remove'), danger: true }))) return;
    forget();
    await discard.run({ id: assessment.id });
    setEditing(false);
    toast(t('common:removed'));
    navigation.goBack();
  }

  return (
    <FormPage
      title={assessment.name}
      subtitle={dotted(
        assessment.class_name,
        assessment.subject,
        t('weighs', { weight: show.number(assessment.weight) }),
      )}
      actions={<RoundButton icon={Pencil} label={t('edit')} needsNetwork onPress={() => setEditing(true)} />}
      form={form}
      submitLabel={t('saveScores')}
      footer={
        hasConflict ? (
          <>
            {!form.problem && <Notice text={t('conflict.text')} />}
            <Line>
              <Button kind="soft" size="share" label={t('conflict.theirs')} onPress={keepTheirs} />
              <Button kind="soft" size="share" label={t('conflict.mine')} onPress={keepMine} />
            </Line>
          </>
        ) : (
          <Text kind="small" ink="muted" center>
            {t('filled', { done: lines.filter(({ value }) => value.trim()).length, total: lines.length })}
          </Text>
        )
      }
    >
      <Stack gap="none">
        <DeferredList initialCount={12}>
          {lines.map((line, position) => (
            <ScoreLine
              key={line.id}
              {...line}
              position={position}
              readOnly={form.saving}
              inputs={inputs}
              onType={onType}
            />
          ))}
        </DeferredList>
      </Stack>
      {lines.length === 0 && <Blank icon={Users} title={t('common:students.none')} hint={t('noStudentsHint')} />}
      {isEditing && (
        <AssessmentSheet course={assessment} stored={assessment} onClose={() => setEditing(false)}>
          <Button kind="danger" label={t('remove.action')} busy={discard.busy} needsNetwork onPress={remove} />
        </AssessmentSheet>
      )}
    </FormPage>
  );
}

export function ScoreGridPage() {
  const { t } = useWords('grades');
  const { classId, id } = useParams<'ScoreGrid'>();
  const read = useScoreSheet(classId, id);
  return (
    <WhenLoaded title={t('book')} read={read}>
      {(sheet) => <ScoreGrid key={id} sheet={sheet} />}
    </WhenLoaded>
  );
}
