import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

const bucketUrl = defineString('S3_BUCKET_URL', {
  description: 'The private bucket, such as https://s3.example.sch.id/rehal',
});
const bucketRegion = defineString('S3_REGION', { default: 'us-east-1' });
const accessKeyId = defineString('S3_ACCESS_KEY_ID');
const mailFrom = defineString('MAIL_FROM', { description: 'The sender of password reset mail' });

const secretAccessKey = defineSecret('S3_SECRET_ACCESS_KEY');
const smtpUrl = defineSecret('SMTP_URL');
const linkSecret = defineSecret('MEDIA_LINK_SECRET');

export const deployOptions = {
  region: defineString('REHAL_REGION', { default: 'asia-southeast2' }),
  minInstances: defineInt('REHAL_MIN_INSTANCES', { default: 0 }),
  maxInstances: defineInt('REHAL_MAX_INSTANCES', { default: 4 }),
  secrets: [secretAccessKey, smtpUrl, linkSecret],
};

export function readServerSettings() {
  const missing = [bucketUrl, bucketRegion, accessKeyId, mailFrom, ...deployOptions.secrets]
    .filter((setting) => !setting.value())
    .map((setting) => setting.name);
  if (missing.length > 0) throw new Error(`Rehal cannot start. Set ${missing.join(', ')} (see docs/deployment.md).`);
  return {
    storage: {
      bucketUrl: bucketUrl.value(),
      region: bucketRegion.value(),
      accessKeyId: accessKeyId.value(),
      secretAccessKey: secretAccessKey.value(),
    },
    mail: { url: smtpUrl.value(), from: mailFrom.value() },
    linkSecret: linkSecret.value(),
  };
}
