import { sameAgendaContent, type AgendaEntry } from '@rehal/domain';
import { agendaCommands } from '@rehal/domain/agenda/commands';
import { dotted, Notice, Page, SubmitBar, toast } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useSession } from '../../context/session';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useCorrectAgendaEntry } from '../../services/agenda/commands';
import { useRecord } from '../../services/reads';
import { ContentFields } from './ContentFields';
import { RivalBar } from './RivalBar';

function CorrectionForm({ entry }: { entry: AgendaEntry }) {
  const { t, show } = useWords('agenda');
  const navigation = useNavigator();
  const { id, revision, topic, material, notes, photo_urls } = entry;
  const form = useSavingForm({
    schema: agendaCommands.correctAgendaEntry.input,
    initial: { id, revision, topic, material, notes, photo_urls },
    keepAs: `agenda/${useSession().account.id}/${id}`,
    save: useCorrectAgendaEntry().run,
    onSaved() {
      toast(t('common:saved'));
      navigation.goBack();
    },
  });
  useLeaveGuard(form.isDirty, { isSaved: form.isSaved, onDiscard: form.discard });
  const isOvertaken = !form.saving && revision > form.values.revision && !sameAgendaContent(entry, form.values);

  function overrule() {
    form.set('revision', revision);
    form.submit();
  }

  return (
    <Page
      title={t('edit')}
      subtitle={dotted(entry.class_name, entry.subject, show.day(entry.date))}
      footer={
        isOvertaken ? (
          <RivalBar rival={entry} onKeepMine={overrule} onKeepStored={navigation.goBack} />
        ) : (
          <SubmitBar form={form} />
        )
      }
    >
      <Notice tone="neutral" text={t('office.correcting', { name: entry.teacher_name })} />
      {form.isReady && <ContentFields entryId={id} text={form.field} photos={form.field('photo_urls')} />}
    </Page>
  );
}

export function AgendaCorrectionPage() {
  const { t } = useWords('agenda');
  const read = useRecord('agenda_entries', useParams<'AgendaCorrection'>().id);
  return (
    <WhenLoaded title={t('edit')} read={read}>
      {(entry) => <CorrectionForm entry={entry} />}
    </WhenLoaded>
  );
}
