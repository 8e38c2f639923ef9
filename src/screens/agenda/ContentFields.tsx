import { AGENDA_LIMITS, AGENDA_TEXTS, type AgendaContent } from '@rehal/domain';
import { TextField } from '../../components';
import { useWords } from '../../hooks/useWords';
import { FilesField } from '../files/FilesField';

interface Bound<Value> {
  value: Value;
  onChange: (value: Value) => unknown;
  error?: string;
}

interface Props {
  entryId: string;
  text: (name: (typeof AGENDA_TEXTS)[number]) => Bound<string>;
  photos: Bound<AgendaContent['photo_urls']>;
  beforeLeaving?: () => Promise<unknown>;
}

/** The fields of a teacher's draft and of a correction by staff. */
export function ContentFields({ entryId, text, photos, beforeLeaving }: Props) {
  const { t } = useWords('agenda');
  const most = AGENDA_LIMITS.photo_urls;
  return (
    <>
      {AGENDA_TEXTS.map((name) => (
        <TextField
          key={name}
          label={t(`fields.${name}`)}
          placeholder={t(`examples.${name}`)}
          kind={name === 'topic' ? 'text' : 'paragraphs'}
          {...text(name)}
        />
      ))}
      <FilesField
        label={t('fields.photos')}
        hint={t('fields.photosHint', { most })}
        collection="agenda_entries"
        record={entryId}
        most={most}
        beforeLeaving={beforeLeaving}
        {...photos}
      />
    </>
  );
}
