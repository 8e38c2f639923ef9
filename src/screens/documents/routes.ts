import FileText from 'lucide-react-native/icons/file-text';
import { i18n } from '../../locales';
import { FAMILIES, STAFF, type InboxTargets, type RouteTable } from '../../navigation/types';
import { ChildDocumentsPage } from './ChildDocumentsPage';
import { LetterWordingPage } from './LetterWordingPage';
import { NewLetterPage } from './NewLetterPage';
import { OwnerDocumentsPage, SchoolDocumentsPage } from './OfficeDocuments';
import { DocumentOwnersPage, LetterRecipientsPage } from './studentChoice';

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
  ChildDocuments: { path: 'dokumen', roles: FAMILIES, screen: () => ChildDocumentsPage, tile },
  Documents: { path: 'arsip-dokumen', roles: STAFF, screen: () => SchoolDocumentsPage, tile },
  DocumentOwners: { path: 'arsip-dokumen/siswa', roles: STAFF, screen: () => DocumentOwnersPage },
  OwnerDocuments: { path: 'arsip-dokumen/siswa/:studentId', roles: STAFF, screen: () => OwnerDocumentsPage },
  LetterRecipients: { path: 'surat-baru', roles: STAFF, screen: () => LetterRecipientsPage },
  NewLetter: { path: 'surat-baru/:studentId', roles: STAFF, screen: () => NewLetterPage },
  LetterWording: { path: 'templat-surat/:kind', roles: STAFF, screen: () => LetterWordingPage },
};

export const inboxTargets: InboxTargets = { document: () => ['ChildDocuments', undefined] };
