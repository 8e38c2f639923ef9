import { useNavigation, useRoute, type NavigatorScreenParams, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { InboxItem, Role } from '@rehal/domain';
import type { Icon } from '../components';
import type { TopicRoutes } from './routes';

export type TabRoutes = Record<'HomeTab' | 'CalendarTab' | 'MainTab' | 'InboxTab' | 'ProfileTab', undefined>;
export type Routes = TopicRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export const STAFF: Role[] = ['staff'];
export const TEACHERS: Role[] = ['teacher'];
export const EMPLOYEES: Role[] = ['teacher', 'staff'];
export const FAMILIES: Role[] = ['parent', 'student'];
export const ANYONE: Role[] = [...EMPLOYEES, ...FAMILIES];

export interface RouteEntry {
  /** Its link, such as `tagihan/:id`. Params are text, since a link carries nothing else. */
  path: string;
  roles: Role[];
  /** For a route that a menu names. */
  tile?: { icon: Icon; label: () => string };
}

export type RouteTable<Params> = Record<keyof Params, RouteEntry>;

export type Destination = { [Name in keyof Routes]: [name: Name, params: Routes[Name]] }[keyof Routes];

/** Where an inbox item leads, by its `target_type`. */
export type InboxTargets = Record<string, (item: InboxItem) => Destination>;

export const useNavigator = () => useNavigation<NativeStackNavigationProp<Routes>>();

/** A screen that also serves as a tab gets no params there. */
export const useParams = <Name extends keyof Routes>() => useRoute<RouteProp<Routes, Name>>().params as Routes[Name];
