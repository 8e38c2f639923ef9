import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Role } from '@rehal/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';
import { Glyph, Line, Text, Touch, type Icon } from '../components';
import { RehalMark } from '../components/artwork';
import { useSession } from '../context/session';
import { useWords } from '../hooks/useWords';
import { useUnreadTotal } from '../services/notifications/inbox';
import { CORNER, SPACE, themed, useIsDesktop } from '../theme';
import type { TabRoutes } from './types';

const MAIN_ICONS: Record<Role, Icon> = {
  teacher: ClipboardCheck,
  staff: BadgeCheck,
  parent: Wallet,
  student: NotebookPen,
};

/** A flat bar of five, or a side rail on a desktop. */
export function TabStrip({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useWords('common');
  const { role } = useSession();
  const isRail = useIsDesktop();
  const unread = useUnreadTotal();
  const tabs: Record<keyof TabRoutes, [Icon, string]> = {
    HomeTab: [House, t('tabs.home')],
    CalendarTab: [CalendarDays, t('tabs.calendar')],
    MainTab: [MAIN_ICONS[role], t(`mainAction.${role}`)],
    InboxTab: [Bell, t('tabs.inbox')],
    ProfileTab: [UserRound, t('tabs.profile')],
  };

  return (
    <View style={isRail ? [styles.rail, { paddingTop: insets.top }] : [styles.bar, { paddingBottom: insets.bottom }]}>
      {isRail && (
        <Line gap="md" style={styles.brand}>
          <RehalMark size={36} />
          <Text kind="title">Rehal</Text>
        </Line>
      )}
      <View role="tablist" style={!isRail && styles.across}>
        {state.routes.map(({ name }, index) => {
          const [icon, label] = tabs[name as keyof TabRoutes];
          const isOpen = index === state.index;
          const isMain = name === 'MainTab';
          const count = name === 'InboxTab' ? unread : 0;
          const ink = isOpen ? 'accent' : 'muted';
          return (
            <Touch
              key={name}
              role="tab"
              aria-selected={isOpen}
              aria-label={count ? `${label}, ${t('tabs.unread', { count })}` : label}
              onPress={() => navigation.navigate(name)}
              style={isRail ? [styles.railTab, isOpen && styles.open] : styles.tab}
            >
              <View style={[styles.well, isMain && styles.disc, isMain && isOpen && styles.openDisc]}>
                <Glyph icon={icon} ink={isMain ? 'onSolid' : ink} size={isMain ? 20 : 23} />
                {count > 0 && (
                  <View style={styles.count}>
                    <Text kind="small" ink="onSolid" allowFontScaling={false} style={styles.tiny}>
                      {count > 99 ? '99+' : count}
                    </Text>
                  </View>
                )}
              </View>
              <Text
                kind={isRail ? 'strong' : 'small'}
                ink={ink}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={!isRail && styles.tiny}
              >
                {label}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.hairline },
  rail: {
    width: 220,
    paddingHorizontal: SPACE.md,
    backgroundColor: palette.card,
    borderRightWidth: 1,
    borderColor: palette.hairline,
  },
  brand: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xl },
  across: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: SPACE.xs },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    borderRadius: CORNER.control,
  },
  open: { backgroundColor: palette.soft },
  well: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: CORNER.pill, backgroundColor: palette.charcoal },
  openDisc: { backgroundColor: palette.solid },
  count: {
    position: 'absolute',
    top: 0,
    left: 20,
    minWidth: 17,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: palette.alarm,
  },
  tiny: { fontSize: 11, fontWeight: '700' },
}));
