import { awardLevelText, type ClubAchievement } from '@rehal/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trophy from 'lucide-react-native/icons/trophy';
import {
  askUser,
  Button,
  Group,
  IconWell,
  ItemCard,
  Loaded,
  Monogram,
  Page,
  RoundButton,
  RowItem,
  Rows,
  toast,
} from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useClubAward, useRemoveClubAward } from '../../services/clubs/achievements';
import { useClub, useClubRights } from '../../services/clubs/profiles';
import { FileTiles } from '../files/FileTiles';

function AwardDetails({ award }: { award: ClubAchievement }) {
  const { t, show, language } = useWords('clubs');
  return (
    <>
      <ItemCard leading={<IconWell icon={Trophy} tone="waiting" size={56} />} title={award.rank} facts={award.event} />
      <Rows>
        <RowItem label={t('award.organizer')} title={award.organizer} />
        <RowItem label={t('award.level')} title={awardLevelText(award.level, language)} />
        <RowItem label={t('common:date')} title={show.fullDay(award.date)} />
        {award.points !== null && <RowItem label={t('award.points')} title={String(award.points)} />}
      </Rows>
      {award.certificate_url ? (
        <Group label={t('award.certificate')}>
          <FileTiles paths={[award.certificate_url]} />
        </Group>
      ) : null}
      <Group label={t('award.winners')}>
        <Rows>
          {award.winners.map(({ id, name, class_name }) => (
            <RowItem key={id} leading={<Monogram name={name} size={36} />} title={name} facts={class_name} />
          ))}
        </Rows>
      </Group>
    </>
  );
}

export function AwardPage() {
  const { id } = useParams<'ClubAward'>();
  const { t } = useWords('clubs');
  const navigation = useNavigator();
  const read = useClubAward(id);
  const clubId = read.data?.club_id;
  const { mayRun } = useClubRights(useClub(clubId).data);
  const removal = useRemoveClubAward();

  async function remove({ club_id }: ClubAchievement) {
    if (
      !(await askUser({
        title: t('award.removeAsk'),
        body: t('award.removeBody'),
        confirm: t('common:remove'),
        danger: true,
      }))
    )
      return;
    await removal.run({ id, club_id });
    toast(t('common:removed'));
    navigation.goBack();
  }
  return (
    <Page
      title={t('award.detailTitle')}
      subtitle={read.data?.club_name}
      actions={
        mayRun &&
        clubId !== undefined && (
          <RoundButton
            icon={Pencil}
            label={t('award.edit')}
            needsNetwork
            onPress={() => navigation.navigate('ClubAwardForm', { clubId, id })}
          />
        )
      }
    >
      <Loaded read={read}>
        {(award) => (
          <>
            <AwardDetails award={award} />
            {mayRun && (
              <Button
                kind="danger"
                label={t('award.remove')}
                busy={removal.busy}
                needsNetwork
                onPress={() => remove(award)}
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
