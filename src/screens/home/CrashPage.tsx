import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { Blank, Page } from '../../components';
import { useGoBack } from '../../hooks/useGoBack';
import { useWords } from '../../hooks/useWords';

export function CrashPage({ resetErrorBoundary }: FallbackProps) {
  const { t } = useWords('home');
  const goBack = useGoBack();
  return (
    <Page title="Rehal">
      <Blank
        icon={TriangleAlert}
        tone="bad"
        title={t('crash.title')}
        hint={t('crash.hint')}
        action={{ label: t('crash.leave'), onPress: goBack ?? resetErrorBoundary }}
      />
    </Page>
  );
}
