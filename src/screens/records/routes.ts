import IdCard from 'lucide-react-native/icons/id-card';
import { i18n } from '../../locales';
import { EMPLOYEES, FAMILIES, type InboxTargets, type RouteTable } from '../../navigation/types';

export type RecordsRoutes = {
  StudentRecords: undefined;
  StudentRecord: { id: string };
  StudentPortrait: { id: string };
  ChildRecord: undefined;
};

const listTile = { icon: IdCard, label: () => i18n.t('records:listTitle') };
const childTile = { icon: IdCard, label: () => i18n.t('records:title') };

export const routes: RouteTable<RecordsRoutes> = {
  StudentRecords: { path: 'catatan-siswa', roles: EMPLOYEES, tile: listTile },
  StudentRecord: { path: 'catatan-siswa/:id', roles: EMPLOYEES },
  StudentPortrait: { path: 'catatan-siswa/:id/foto', roles: EMPLOYEES },
  ChildRecord: { path: 'catatan-anak', roles: FAMILIES, tile: childTile },
};

export const inboxTargets: InboxTargets = { discipline_entry: () => ['ChildRecord', undefined] };
