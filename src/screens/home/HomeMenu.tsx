import { CommonActions } from '@react-navigation/native';
import { View } from 'react-native';
import { DeferredList, Glyph, Group, Line, RowItem, Rows, Text, Touch } from '../../components';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { ROLE_MENUS, type MenuRouteName } from '../../navigation/menus';
import { ROUTE_TABLE } from '../../navigation/routes';
import { useNavigator } from '../../navigation/types';
import { CORNER, NIGHT, SPACE, themed } from '../../theme';

function useMenuEntries() {
  const navigation = useNavigator();
  return (names: MenuRouteName[]) =>
    names.map((name) => {
      const { tile } = ROUTE_TABLE[name];
      if (!tile) throw new Error(`Route "${name}" is in ROLE_MENUS but has no tile in ROUTE_TABLE.`);
      const onPress = () => navigation.dispatch(CommonActions.navigate(name));
      return { name, icon: tile.icon, title: tile.label(), onPress };
    });
}

export function HomeTiles() {
  const styles = useStyles();
  const { t } = useWords('home');
  const tiles = useMenuEntries()(ROLE_MENUS[useSession().role].tiles);
  return (
    <Group label={t('menu')}>
      <Line wrap gap="md">
        <DeferredList initialCount={4}>
          {tiles.map(({ name, icon, title, onPress }, index) => (
            <Touch key={name} onPress={onPress} style={[styles.tile, index === 0 && styles.lead]}>
              <View style={[styles.well, index === 0 && styles.leadWell]}>
                <Glyph icon={icon} ink={index === 0 ? 'onSolid' : 'accent'} />
              </View>
              <Text kind="label" ink={index === 0 ? 'onSolid' : 'text'} style={styles.title}>
                {title}
              </Text>
            </Touch>
          ))}
        </DeferredList>
      </Line>
    </Group>
  );
}

export function HomeGroups() {
  const { t } = useWords('home');
  const entriesOf = useMenuEntries();
  return ROLE_MENUS[useSession().role].groups?.map(({ label, rows }) => (
    <Group key={label} label={t(`groups.${label}`)}>
      <Rows>
        {entriesOf(rows).map(({ name, ...row }) => (
          <RowItem key={name} {...row} />
        ))}
      </Rows>
    </Group>
  ));
}

const useStyles = themed((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignSelf: 'stretch',
    gap: SPACE.sm,
    padding: 14,
    borderRadius: CORNER.card,
    backgroundColor: palette.soft,
  },
  lead: { backgroundColor: palette.solid },
  well: {
    width: 38,
    height: 38,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.card,
  },
  leadWell: { backgroundColor: NIGHT.glassEdge },
  title: { fontWeight: '700' },
}));
