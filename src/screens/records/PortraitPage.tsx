import type { Student } from '@rehal/domain';
import { recordsCommands } from '@rehal/domain/records/commands';
import UserRound from 'lucide-react-native/icons/user-round';
import { Blank, FormPage } from '../../components';
import { useSession } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useSaveStudentPortrait } from '../../services/records/entries';
import { useStudent } from '../../services/school/directory';
import { WhenLoaded } from '../../components/WhenLoaded';
import { OneFileField } from '../files/FilesField';

function PortraitEditor({ student: { id, name, photo_url } }: { student: Student }) {
  const { t } = useWords('records');
  const navigation = useNavigator();
  const form = useSavingForm({
    schema: recordsCommands.saveStudentPortrait.input,
    initial: { student_id: id, photo_url },
    keepAs: `${useSession().account.id}/portrait/${id}`,
    save: useSaveStudentPortrait().run,
    onSaved: () => navigation.goBack(),
  });
  return (
    <FormPage title={t('changePhoto')} subtitle={name} form={form}>
      {!form.values.photo_url && <Blank icon={UserRound} title={t('noPhoto')} hint={t('noPhotoHint')} />}
      <OneFileField
        label={t('photo')}
        hint={t('photoHint')}
        collection="students"
        record={id}
        {...form.field('photo_url')}
      />
    </FormPage>
  );
}

export function PortraitPage() {
  const { t } = useWords('records');
  return (
    <WhenLoaded title={t('changePhoto')} read={useStudent(useParams<'StudentPortrait'>().id)}>
      {(student) => <PortraitEditor student={student} />}
    </WhenLoaded>
  );
}
