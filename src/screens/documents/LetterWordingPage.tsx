import { LETTER_KINDS, letterFactNames, STANDARD_LETTERS, type LetterTemplate } from '@rehal/domain';
import { documentsCommands } from '@rehal/domain/documents/commands';
import { askUser, Button, Card, FormPage, Group, Text, TextField, toast } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useLetterTemplate, useSaveLetterTemplate } from '../../services/documents/documents';

function WordingForm({ template }: { template: LetterTemplate }) {
  const { t } = useWords('documents');
  const navigation = useNavigator();
  const form = useSavingForm({
    schema: documentsCommands.saveLetterTemplate.input,
    initial: template,
    save: useSaveLetterTemplate().run,
    onSaved() {
      toast(t('common:saved'));
      navigation.goBack();
    },
  });

  async function restore() {
    const question = { title: t('template.restore'), body: t('template.restoreHint'), confirm: t('template.replace') };
    if (!(await askUser(question))) return;
    for (const name of ['title', 'code', 'wording'] as const) form.set(name, STANDARD_LETTERS[template.id][name]);
  }

  return (
    <FormPage form={form} title={t('template.edit')} subtitle={t('template.scope')}>
      <TextField label={t('common:title')} {...form.field('title')} />
      <TextField kind="code" label={t('template.code')} hint={t('template.codeHint')} {...form.field('code')} />
      <TextField
        kind="paragraphs"
        lines={16}
        label={t('template.wording')}
        hint={t('template.hint')}
        {...form.field('wording')}
      />
      <Group label={t('template.placeholders')}>
        <Card>
          <Text selectable>
            {letterFactNames()
              .map((name) => `{${name}}`)
              .join('   ')}
          </Text>
        </Card>
      </Group>
      <Button kind="quiet" label={t('template.restore')} onPress={restore} />
    </FormPage>
  );
}

export function LetterWordingPage() {
  const { t } = useWords('documents');
  const { kind } = useParams<'LetterWording'>();
  const template = useLetterTemplate(LETTER_KINDS.find((known) => known === kind) ?? 'enrolment');
  return (
    <WhenLoaded title={t('template.edit')} read={template}>
      {(data) => <WordingForm template={data} />}
    </WhenLoaded>
  );
}
