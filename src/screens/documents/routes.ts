import FileText from 'lucide-react-native/icons/file-text';
import { i18n } from '../../locales';
import { FAMILIES, STAFF, type InboxTargets, type RouteTable } from '../../navigation/types';

export type DocumentsRoutes = {
  ChildDocuments: undefined;
  Documents: undefined;
  DocumentOwners: undefined;
  OwnerDocuments: { studentId: string };
  LetterRecipients: undefined;
  NewLetter: { studentId: string };
  LetterWording: { kind: string };
};

const tile = { icon: FileText, label: () => i18n.t('documents:title') };

export const routes: RouteTable<DocumentsRoutes> = {
  ChildDocuments: { path: 'dokumen', roles: FAMILIES, tile },
  Documents: { path: 'arsip-dokumen', roles: STAFF, tile },
  DocumentOwners: { path: 'arsip-dokumen/siswa', roles: STAFF },
  OwnerDocuments: { path: 'arsip-dokumen/siswa/:studentId', roles: STAFF },
  LetterRecipients: { path: 'surat-baru', roles: STAFF },
  NewLetter: { path: 'surat-baru/:studentId', roles: STAFF },
  LetterWording: { path: 'templat-surat/:kind', roles: STAFF },
};

export const inboxTargets: InboxTargets = { document: () => ['ChildDocuments', undefined] };
