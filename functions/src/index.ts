import { initializeApp } from 'firebase-admin/app';
import { s3Blobs } from './adapters/s3Blobs';
import { smtpMail } from './adapters/smtpMail';
import { cloudFunctions } from './cloudFunctions';
import { deployOptions, readServerSettings } from './settings';

export const { signInHelp, command, media, dailyReminders } = cloudFunctions(() => {
  const settings = readServerSettings();
  return {
    app: initializeApp(),
    blobs: s3Blobs(settings.storage),
    mail: smtpMail(settings.mail),
    clock: () => new Date(),
    linkSecret: settings.linkSecret,
  };
}, deployOptions);
