/** The `demo-` prefix keeps the Firebase CLI away from any real project. */
export const DEV_PROJECT = 'demo-rehal';
export const DEV_REGION = 'asia-southeast2';
