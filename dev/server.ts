import { fileURLToPath } from 'node:url';
import { cloudFunctions } from '@rehal/functions/cloudFunctions';
import { initializeApp } from 'firebase-admin/app';
import { DEV_REGION } from './project';
import { folderBlobs } from './standIns/folderBlobs';
import { folderMail } from './standIns/folderMail';

// Function discovery drops the environment, and Google's client would then look for a metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

const besideBundle = (name: string) => fileURLToPath(new URL(`../${name}`, import.meta.url));

export const { signInHelp, command, media } = cloudFunctions(
  () => ({
    app: initializeApp(),
    blobs: folderBlobs(besideBundle('blobs')),
    mail: folderMail(besideBundle('mail')),
    clock: () => new Date(),
    linkSecret: 'for-the-emulator-only',
  }),
  { region: DEV_REGION },
);
