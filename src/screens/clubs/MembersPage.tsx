import { isStillInClub, type ClubRosterLine } from '@rehal/domain';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Button, dotted, FilterChips, Group, ItemCard, ListPage, Monogram, RoundButton } from '../../components';
import { useNavigator, useParams } from '../../navigation/types';
import { useClubRoster, usePendingClubRequests } from '../../services/clubs/members';
import { useClub, useClubRights } from '../../services/clubs/profiles';
import { derive, together } from '../../utils/loadable';
import { JoinRequests } from './JoinRequests';
import { EndMembershipSheet, MemberSheet } from './memberSheets';
import { useClubWords } from './useClubWords';
import { useMemberFilter } from './useMemberFilter';

const officersFirst = (members: ClubRosterLine[]) => [
  ...members.filter(({ office }) => office),
  ...members.filter(({ office }) => !office),
];

export function MembersPage() {
  const { id } = useParams<'ClubMembers'>();
  const { t, sizeOf, staysOf } = useClubWords();
  const navigation = useNavigator();
  const read = together({ club: useClub(id), roster: useClubRoster(id), requests: usePendingClubRequests(id) });
  const { club, roster = [], requests = [] } = read.data ?? {};
  const mayChange = useClubRights(club).mayRun && club?.archived === false;
  const [wantsFormer, setWantsFormer] = useState(false);
  const [opened, setOpened] = useState<{ member: ClubRosterLine; isEnding?: boolean } | null>(null);
  const close = () => setOpened(null);

  const current = officersFirst(roster.filter(isStillInClub));
  const former = roster.filter((member) => !isStillInClub(member));
  const showsFormer = wantsFormer && former.length > 0;
  const filter = useMemberFilter(showsFormer ? former : current);
  const showsRequests = mayChange && !filter.isSearching && requests.length > 0;
  const groups = [
    { value: false, label: `${t('roster.title')} ${current.length}` },
    { value: true, label: `${t('roster.former')} ${former.length}` },
  ];

  return (
    <>
      <ListPage
        title={t('roster.title')}
        subtitle={club && dotted(club.name, sizeOf(club))}
        actions={
          mayChange &&
          current.length > 0 && (
            <RoundButton
              icon={UserMinus}
              label={t('roster.endMany')}
              needsNetwork
              onPress={() => navigation.navigate('ClubEndMembers', { id })}
            />
          )
        }
        toolbar={filter.toolbar}
        footer={
          mayChange && (
            <Button
              icon={UserPlus}
              label={t('roster.add')}
              needsNetwork
              onPress={() => navigation.navigate('ClubAddMembers', { id })}
            />
          )
        }
        above={
          <>
            {showsRequests && <JoinRequests requests={requests} />}
            {showsRequests && former.length === 0 && <Group label={t('roster.title')} />}
            {former.length > 0 && (
              <FilterChips label={t('show')} choices={groups} value={showsFormer} onChange={setWantsFormer} />
            )}
          </>
        }
        read={derive(read, () => filter.shown)}
        empty={filter.noMatch ?? { icon: Users, title: t('roster.empty'), hint: t('roster.emptyHint') }}
        row={(member) => (
          <ItemCard
            leading={<Monogram name={member.name} />}
            title={member.name}
            facts={dotted(member.office, member.class_name, staysOf(member))}
            status={member.office ? { label: t('roster.officer'), tone: 'accent' } : null}
            onPress={mayChange ? () => setOpened({ member }) : undefined}
          />
        )}
      />
      {opened?.isEnding && <EndMembershipSheet clubId={id} members={[opened.member]} onClose={close} onEnded={close} />}
      {opened && !opened.isEnding && (
        <MemberSheet
          clubId={id}
          member={opened.member}
          onClose={close}
          onEnd={() => setOpened({ ...opened, isEnding: true })}
        />
      )}
    </>
  );
}
