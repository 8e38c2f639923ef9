import { EVERY_ROLE, type Classroom, type CommandInput, type SchoolAnnouncement } from '@rehal/domain';
import { announcementsCommands } from '@rehal/domain/announcements/commands';
import { FormPage, Loaded, ManyChoiceField, Meter, TextField, TickField, toast } from '../../components';
import { WhenLoaded } from '../../components/WhenLoaded';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { usePublishAnnouncement } from '../../services/announcements/announcements';
import { useRecord } from '../../services/reads';
import { useClasses } from '../../services/school/directory';
import { derive } from '../../utils/loadable';
import { newId } from '../../utils/newId';
import { OneFileField } from '../files/FilesField';

const valuesOf = (stored: SchoolAnnouncement | null): CommandInput<'publishAnnouncement'> => ({
  id: stored?.id ?? newId(),
  revision: stored?.revision ?? 0,
  title: stored?.title ?? '',
  body: stored?.body ?? '',
  audience_roles: stored?.audience_roles ?? [...EVERY_ROLE],
  class_ids: stored?.class_ids ?? [],
  pinned: stored?.pinned ?? false,
  attachment_url: stored?.attachment_url ?? null,
});

/** This year's classes, and any closed one that the announcement still names. */
function classChoices(open: Classroom[], stored: SchoolAnnouncement | null) {
  const named = (stored?.class_ids ?? []).map((value, index) => ({ value, label: stored?.class_names[index] ?? '' }));
  const closed = named.filter(({ value }) => !open.some(({ id }) => id === value));
  return [...open.map(({ id, name }) => ({ value: id, label: name })), ...closed];
}

function AnnouncementEditor({ stored }: { stored: SchoolAnnouncement | null }) {
  const { t } = useWords('announcements');
  const { account } = useSession();
  const navigation = useNavigator();
  const classes = derive(useClasses(), (open) => classChoices(open, stored));
  const { run, busy, progress } = usePublishAnnouncement();
  const form = useSavingForm({
    schema: announcementsCommands.publishAnnouncement.input,
    initial: valuesOf(stored),
    keepAs: `announcement/${account.id}/${stored?.id ?? 'new'}`,
    save: run,
    onSaved() {
      toast(t(stored ? 'common:saved' : 'published'));
      navigation.goBack();
    },
  });
  return (
    <FormPage
      title={t(stored ? 'edit' : 'create')}
      form={form}
      submitLabel={stored ? undefined : t('publish')}
      footer={busy && progress && <Meter label={t('delivering')} done={progress.done} total={progress.total} />}
    >
      <TextField label={t('common:title')} {...form.field('title')} />
      <TextField kind="paragraphs" lines={7} label={t('body')} {...form.field('body')} />
      <ManyChoiceField
        label={t('audience')}
        choices={EVERY_ROLE.map((role) => ({ value: role, label: t(`roles.${role}`) }))}
        {...form.field('audience_roles')}
      />
      <Loaded read={classes} small>
        {(all) =>
          all.length > 0 && (
            <ManyChoiceField
              label={t('common:class')}
              hint={t('classesHint')}
              choices={all}
              {...form.field('class_ids')}
            />
          )
        }
      </Loaded>
      <TickField label={t('pin')} hint={t('pinHint')} {...form.field('pinned')} />
      <OneFileField
        label={t('common:files.attachment')}
        hint={t('attachmentHint')}
        collection="announcements"
        record={form.values.id}
        {...form.field('attachment_url')}
      />
    </FormPage>
  );
}

export function AnnouncementEditorPage() {
  const { t } = useWords('announcements');
  const id = useParams<'AnnouncementEditor'>()?.id;
  const read = useRecord('announcements', id);
  if (!id) return <AnnouncementEditor stored={null} />;
  return (
    <WhenLoaded title={t('edit')} read={read}>
      {(stored) => <AnnouncementEditor key={id} stored={stored} />}
    </WhenLoaded>
  );
}
