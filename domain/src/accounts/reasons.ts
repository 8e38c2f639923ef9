export const ACCOUNTS_REASONS = [
  'account-not-found',
  'wrong-password',
  'too-many-attempts',
  'passwords-differ',
  'password-unchanged',
] as const;
