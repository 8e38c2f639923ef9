import { writeFileSync } from 'node:fs';
import { neededIndexes } from './queries';

writeFileSync('firestore.indexes.json', await neededIndexes());
