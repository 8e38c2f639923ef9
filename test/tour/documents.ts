import type { DocumentsRoutes } from '../../src/screens/documents/routes';
import type { Tour } from './stop';

export const documents: Tour<DocumentsRoutes> = {};
