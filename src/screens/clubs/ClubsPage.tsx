import { isClubFull, isClubQuiet, type Club } from '@rehal/domain';
import Plus from 'lucide-react-native/icons/plus';
import Tent from 'lucide-react-native/icons/tent';
import { useState } from 'react';
import { Button, FilterChips, ItemCard, ListPage, Monogram } from '../../components';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { FAMILIES, useNavigator } from '../../navigation/types';
import { useCurrentMemberships } from '../../services/clubs/members';
import { useClubs } from '../../services/clubs/profiles';
import { useCache } from '../../services/reads';
import type { Tone } from '../../theme';
import { derive } from '../../utils/loadable';
import { useClubWords } from './useClubWords';

const CLUB_FILTERS = ['running', 'quiet', 'archived'] as const;
type ClubFilter = (typeof CLUB_FILTERS)[number];

export function ClubsPage() {
  const { t, show, scheduleOf, sizeOf } = useClubWords();
  const { account, role, studentId } = useSession();
  const navigation = useNavigator();
  const cache = useCache();
  const today = useToday();
  const clubs = useClubs();
  const joined = useCurrentMemberships(FAMILIES.includes(role) ? studentId : null).data ?? [];
  const [filter, setFilter] = useState<ClubFilter>('running');
  const isStaff = role === 'staff';

  const isOwn = ({ id, advisor_ids }: Club) =>
    role === 'teacher' ? advisor_ids.includes(account.id) : joined.some(({ club_id }) => club_id === id);
  const clubsThatAre = (kind: ClubFilter) =>
    (clubs.data ?? []).filter((club) =>
      kind === 'quiet' ? isClubQuiet(club, today) : club.archived === (kind === 'archived'),
    );
  const formatLastMeeting = ({ last_met_on }: Club) =>
    last_met_on ? t('list.lastMet', { day: show.day(last_met_on) }) : t('list.neverMet');

  function statusOf(club: Club): { label: string; tone: Tone } | null {
    if (club.archived) return null;
    if (isStaff && isClubQuiet(club, today)) return { label: t('list.status.quiet'), tone: 'waiting' };
    if (isOwn(club))
      return { label: t(role === 'teacher' ? 'list.status.advised' : 'list.status.member'), tone: 'good' };
    if (isClubFull(club)) return { label: t('list.status.full'), tone: 'plain' };
    return club.open ? { label: t('list.status.open'), tone: 'neutral' } : null;
  }
  function open(club: Club) {
    cache.previewRecord('clubs', club);
    navigation.navigate('Club', { id: club.id });
  }

  const choices = CLUB_FILTERS.map((value) => ({
    value,
    label: `${t(`list.filters.${value}`)} ${clubsThatAre(value).length}`,
  }));
  const emptyHint = isStaff && filter === 'running' ? t('list.createHint') : t(`list.emptyHint.${filter}`);
  return (
    <ListPage
      title={t('title')}
      subtitle={t('list.hint')}
      toolbar={
        isStaff && clubs.data && <FilterChips label={t('show')} choices={choices} value={filter} onChange={setFilter} />
      }
      footer={
        isStaff && (
          <Button
            icon={Plus}
            label={t('club.create')}
            needsNetwork
            onPress={() => navigation.navigate('ClubForm', {})}
          />
        )
      }
      read={derive(clubs, () => clubsThatAre(filter).sort((a, b) => Number(isOwn(b)) - Number(isOwn(a))))}
      empty={{ icon: Tent, title: t(`list.empty.${filter}`), hint: emptyHint }}
      row={(club) => (
        <ItemCard
          leading={<Monogram name={club.name} size={44} />}
          title={club.name}
          facts={[scheduleOf(club), sizeOf(club), isStaff && formatLastMeeting(club)].filter(Boolean).join('\n')}
          status={statusOf(club)}
          onPress={() => open(club)}
        />
      )}
    />
  );
}
