import type { StudyCircle } from '@rehal/domain';
import type { ReactNode } from 'react';
import { Failure, Loaded, Page } from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { useCircle } from '../../../services/memorization/circles';

/** Draws a circle's page once the circle is known. */
export function WithCircle({ id, children }: { id: string; children: (circle: StudyCircle) => ReactNode }) {
  const { t } = useWords('memorization');
  const circle = useCircle(id);
  if (circle.data && !circle.data.archived) return children(circle.data);
  return (
    <Page title={t('circle.one')}>
      <Loaded read={circle}>{() => <Failure problem={{ reason: 'not-found' }} />}</Loaded>
    </Page>
  );
}
