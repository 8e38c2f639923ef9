import type { StudyCircle } from '@rehal/domain';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { Button, dotted, Group, ItemCard, ListPage, RowItem, Rows } from '../../../components';
import { useSession } from '../../../context/session';
import { useWords } from '../../../hooks/useWords';
import { useNavigator } from '../../../navigation/types';
import { useCircles } from '../../../services/memorization/circles';
import { useCache } from '../../../services/reads';
import { CircleSheet } from '../setup/CircleSheet';
import { CircleDay } from './CircleDayPage';

export function CirclesPage() {
  const { t } = useWords('memorization');
  const navigation = useNavigator();
  const cache = useCache();
  const isStaff = useSession().role === 'staff';
  const circles = useCircles();
  const [isCreating, setCreating] = useState(false);
  const [first, second] = circles.data ?? [];
  if (!isStaff && first && !second) return <CircleDay circle={first} />;

  function openCircle(circle: StudyCircle) {
    cache.previewRecord('circles', circle);
    navigation.navigate('CircleDay', { id: circle.id });
  }

  return (
    <>
      <ListPage
        title={t('title')}
        initialRowCount={5}
        read={circles}
        above={
          <>
            <Rows>
              {(isStaff || first) && (
                <RowItem
                  icon={ListChecks}
                  title={t('followUp.title')}
                  facts={t('followUp.about')}
                  onPress={() => navigation.navigate('HifzFollowUp')}
                />
              )}
              <RowItem
                icon={Search}
                title={t('search.title')}
                facts={t('search.hint')}
                onPress={() => navigation.navigate('HifzStudentSearch')}
              />
              {isStaff && (
                <>
                  <RowItem
                    icon={Target}
                    title={t('targets.title')}
                    onPress={() => navigation.navigate('HifzTargets')}
                  />
                  <RowItem
                    icon={ScrollText}
                    title={t('materials.title')}
                    onPress={() => navigation.navigate('HifzMaterials')}
                  />
                </>
              )}
            </Rows>
            <Group label={t('circle.many')} />
          </>
        }
        empty={{
          icon: BookOpenText,
          title: t('circle.none'),
          hint: t(isStaff ? 'circle.noneStaff' : 'circle.noneTeacher'),
        }}
        row={(circle) => (
          <ItemCard
            icon={BookOpenText}
            title={circle.name}
            facts={dotted(...circle.teacher_names)}
            onPress={() => openCircle(circle)}
          />
        )}
        footer={
          isStaff && <Button icon={Plus} label={t('circle.create')} needsNetwork onPress={() => setCreating(true)} />
        }
      />
      {isCreating && <CircleSheet onClose={() => setCreating(false)} />}
    </>
  );
}
