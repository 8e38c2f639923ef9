import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Line, Monogram, Stack, Text, Touch } from '../../components';
import { Fade, SoftGlow } from '../../components/artwork';
import { useToday } from '../../context/school';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { FAMILIES, useNavigator } from '../../navigation/types';
import { CORNER, NIGHT, READABLE_WIDTH, SPACE } from '../../theme';
import { ChildPicker } from '../students/ChildPicker';

const LightStatusBar = () => (useIsFocused() ? <StatusBar style="light" /> : null);

/** The dark, glowing header. Its children are the lines of the card that holds what matters now. */
export function HomeHeader({ children }: { children: ReactNode }) {
  const { t, show } = useWords('home');
  const { account, role } = useSession();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigator();
  const today = useToday();
  const colors = FAMILIES.includes(role) ? NIGHT.family : NIGHT.employee;
  return (
    <View style={[homeStyles.header, { paddingTop: top + 20, backgroundColor: colors[0] }]}>
      <LightStatusBar />
      <Fade colors={colors} />
      <SoftGlow size={280} color={NIGHT.glows[0]} strength={0.5} place={{ top: -110, right: -90 }} />
      <SoftGlow size={240} color={NIGHT.glows[1]} strength={0.3} place={{ bottom: -120, left: -80 }} />
      <Stack gap="lg" style={homeStyles.column}>
        <Line gap="md">
          <Stack gap="xs" grow>
            <Text kind="label" ink="pale">
              {t('greeting')}
            </Text>
            <Text kind="name" ink="onSolid" role="heading" numberOfLines={2}>
              {account.name}
            </Text>
            <Line wrap>
              <View style={homeStyles.role}>
                <Text kind="small" ink="onSolid">
                  {t(`common:roles.${role}`)}
                </Text>
              </View>
              <Text kind="small" ink="pale">
                {show.fullDay(today)}
              </Text>
            </Line>
          </Stack>
          <Touch
            aria-label={t('openProfile')}
            onPress={() => navigation.navigate('Tabs', { screen: 'ProfileTab' })}
            style={homeStyles.ring}
          >
            <Monogram name={account.name} size={48} />
          </Touch>
        </Line>
        {role === 'parent' && <ChildPicker onDark />}
        <View style={homeStyles.glass}>
          <View style={homeStyles.hideFirstRule}>{children}</View>
        </View>
      </Stack>
    </View>
  );
}

export const homeStyles = StyleSheet.create({
  header: { paddingBottom: SPACE.xl, borderBottomLeftRadius: 36, borderBottomRightRadius: 36, overflow: 'hidden' },
  column: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center', paddingHorizontal: 20 },
  body: { paddingVertical: 20 },
  role: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: CORNER.pill, backgroundColor: NIGHT.glassEdge },
  ring: { padding: 3, borderWidth: 2, borderColor: NIGHT.glows[0], borderRadius: CORNER.pill },
  glass: {
    paddingHorizontal: SPACE.lg,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: NIGHT.glassEdge,
    backgroundColor: NIGHT.glass,
    overflow: 'hidden',
  },
  hideFirstRule: { marginTop: -1 },
});
