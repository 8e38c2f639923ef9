import { isStillInClub } from '@rehal/domain';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button, ListPage, TickField, TickRow, toggled } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator, useParams } from '../../navigation/types';
import { useClubRoster } from '../../services/clubs/members';
import { useClub } from '../../services/clubs/profiles';
import { derive, together } from '../../utils/loadable';
import { EndMembershipSheet } from './memberSheets';
import { useMemberFilter } from './useMemberFilter';

/** Ends many memberships at once, as when a whole year moves on from Pramuka. */
export function EndMembersPage() {
  const { id } = useParams<'ClubEndMembers'>();
  const { t } = useWords('clubs');
  const navigation = useNavigator();
  const club = useClub(id);
  const roster = useClubRoster(id);
  const members = roster.data?.filter(isStillInClub) ?? [];
  const filter = useMemberFilter(members);
  const [ticked, setTicked] = useState<string[]>([]);
  const [isAsking, setAsking] = useState(false);

  const shownIds = filter.shown.map((member) => member.id);
  const tickShown = (on: boolean) =>
    setTicked([...ticked.filter((each) => !shownIds.includes(each)), ...(on ? shownIds : [])]);
  const chosen = members.filter((member) => ticked.includes(member.id));
  return (
    <>
      <ListPage
        dense
        title={t('roster.endMany')}
        subtitle={club.data?.name}
        toolbar={filter.toolbar}
        footer={
          members.length > 0 && (
            <Button
              kind="danger"
              label={`${t('roster.end')} (${chosen.length})`}
              disabled={chosen.length === 0}
              needsNetwork
              onPress={() => setAsking(true)}
            />
          )
        }
        above={
          shownIds.length > 1 && (
            <TickField
              label={t('roster.everyone')}
              value={shownIds.every((each) => ticked.includes(each))}
              onChange={tickShown}
            />
          )
        }
        read={derive(together({ club, roster }), () => filter.shown)}
        empty={filter.noMatch ?? { icon: Users, title: t('roster.empty'), hint: t('roster.emptyHint') }}
        row={(member) => (
          <TickRow
            title={member.name}
            facts={member.class_name}
            value={ticked.includes(member.id)}
            onChange={() => setTicked(toggled(ticked, member.id))}
          />
        )}
      />
      {isAsking && (
        <EndMembershipSheet
          clubId={id}
          members={chosen}
          onClose={() => setAsking(false)}
          onEnded={() => navigation.goBack()}
        />
      )}
    </>
  );
}
