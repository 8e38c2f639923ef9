import Download from 'lucide-react-native/icons/download';
import { Button } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useImportTemplate } from '../../services/enrolment/importing';

export function TemplateButton() {
  const { t } = useWords('enrolment');
  const { run, busy } = useImportTemplate();
  return <Button kind="soft" icon={Download} label={t('template')} busy={busy} needsNetwork onPress={() => run({})} />;
}
