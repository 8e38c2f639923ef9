import { awardLevelText, awardTitle, type ClubAchievement } from '@rehal/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import { Button, dotted, Group, IconWell, ItemCard, Loaded } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useStudentAwards } from '../../services/clubs/achievements';
import { useCache } from '../../services/reads';

export function AwardCard({ award }: { award: ClubAchievement }) {
  const { t, show, language } = useWords('clubs');
  const navigation = useNavigator();
  const cache = useCache();
  const levelLabel = t('award.atLevel', { level: awardLevelText(award.level, language) });
  function open() {
    cache.previewRecord('club_achievements', award);
    navigation.navigate('ClubAward', { id: award.id });
  }
  return (
    <ItemCard
      leading={<IconWell icon={Trophy} tone="waiting" />}
      title={awardTitle(award)}
      facts={[levelLabel, dotted(award.club_name, show.day(award.date))].join('\n')}
      onPress={open}
    />
  );
}

/** A student's achievements over all years. It takes no room when there are none. */
export function StudentAwards({ studentId }: { studentId: string }) {
  const { t } = useWords('clubs');
  const awards = useStudentAwards(studentId);
  if (awards.data ? awards.data.length === 0 : !awards.error) return null;
  return (
    <Group label={t('award.ofStudent')}>
      <Loaded read={awards} small>
        {(all) => all.map((award) => <AwardCard key={award.id} award={award} />)}
      </Loaded>
      {awards.loadMore && <Button kind="quiet" label={t('common:more')} onPress={awards.loadMore} />}
    </Group>
  );
}
