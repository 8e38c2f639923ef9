import { composeLetter, LETTER_KINDS, LETTER_SCHOOL_FACTS, type IssuedDocument, type LetterFact } from '@rehal/domain';
import { documentsCommands } from '@rehal/domain/documents/commands';
import { useState } from 'react';
import {
  Button,
  Card,
  ChoiceField,
  dotted,
  FormPage,
  Group,
  Loaded,
  Notice,
  Page,
  Text,
  TextField,
} from '../../components';
import { useSchool } from '../../context/school';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useIssueLetter, useLetterTemplate } from '../../services/documents/documents';
import { useStudent } from '../../services/school/directory';
import { derive, together } from '../../utils/loadable';
import { newId } from '../../utils/newId';
import { DocumentCard } from './DocumentCard';

function MissingFacts({ missing, studentId }: { missing: LetterFact[]; studentId: string }) {
  const { t } = useWords('documents');
  const navigation = useNavigator();
  const label = t('letter.complete');
  const ofSchool = missing.filter((fact) => LETTER_SCHOOL_FACTS.includes(fact));
  const ofStudent = missing.filter((fact) => fact !== 'keperluan' && !ofSchool.includes(fact));
  const named = (facts: LetterFact[]) => ({ names: facts.map((fact) => t(`facts.${fact}`)).join(', ') });
  return (
    <>
      {ofStudent.length > 0 && (
        <Notice
          text={t('letter.studentLacks', named(ofStudent))}
          action={{ label, onPress: () => navigation.navigate('EditStudent', { id: studentId }) }}
        />
      )}
      {ofSchool.length > 0 && (
        <Notice
          text={t('letter.schoolLacks', named(ofSchool))}
          action={{ label, onPress: () => navigation.navigate('SchoolSettings') }}
        />
      )}
    </>
  );
}

function LetterForm({ onIssued }: { onIssued: (letter: IssuedDocument) => void }) {
  const { t } = useWords('documents');
  const { studentId } = useParams<'NewLetter'>();
  const navigation = useNavigator();
  const school = useSchool();
  const student = useStudent(studentId);
  const form = useSavingForm({
    schema: documentsCommands.issueLetter.input,
    initial: { id: newId(), student_id: studentId, kind: 'enrolment', purpose: '' },
    save: useIssueLetter().run,
    onSaved: onIssued,
  });
  const { kind, purpose } = form.values;
  const draft = derive(together({ student, template: useLetterTemplate(kind) }), (read) =>
    composeLetter(read.template.wording, { student: read.student, school, purpose }),
  );
  return (
    <FormPage
      form={form}
      title={t('letter.write')}
      subtitle={dotted(student.data?.name, student.data?.class_name)}
      submitLabel={t('letter.issue')}
    >
      <MissingFacts missing={draft.data?.missing ?? []} studentId={studentId} />
      <ChoiceField
        label={t('letter.kind')}
        choices={LETTER_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        {...form.field('kind')}
      />
      <TextField label={t('letter.purpose')} hint={t('letter.purposeHint')} {...form.field('purpose')} />
      <Group
        label={t('template.wording')}
        link={{ label: t('template.edit'), onPress: () => navigation.navigate('LetterWording', { kind }) }}
      >
        <Loaded small read={draft}>
          {({ lines }) => (
            <Card>
              {lines.map(({ label, text }, index) => (
                <Text key={index}>
                  {label !== null && <Text ink="muted">{label}: </Text>}
                  {text}
                </Text>
              ))}
            </Card>
          )}
        </Loaded>
      </Group>
    </FormPage>
  );
}

export function NewLetterPage() {
  const { t } = useWords('documents');
  const navigation = useNavigator();
  const [issued, setIssued] = useState<IssuedDocument | null>(null);
  if (!issued) return <LetterForm onIssued={(letter) => setIssued(letter)} />;
  return (
    <Page
      title={t('letter.issued')}
      footer={<Button label={t('common:done')} onPress={() => navigation.popTo('Documents')} />}
    >
      <Notice tone="good" text={t('letter.issuedHint')} />
      <DocumentCard document={issued} namesStudent />
    </Page>
  );
}
