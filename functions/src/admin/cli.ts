import { parseArgs } from 'node:util';
import { Problem, type ProblemFacts, type Reason } from '@rehal/domain';
import { projectToAdminister } from './project';

const USAGE = `Usage:
  npm run admin -- create-staff --name NAME --login NUMBER_OR_EMAIL [--email CONTACT_EMAIL]
  npm run -s admin -- check-import students FILE`;

const REFUSALS: Partial<Record<Reason, (facts: ProblemFacts) => string>> = {
  'identifier-taken': ({ name }) => `${name} already signs in with this. Give another --login.`,
  'bad-identifier': () => 'This cannot be used to sign in. Give --login a staff number or an e-mail address.',
  'bad-email': () => 'This is not a whole e-mail address. Write it like name@example.com.',
  'too-long': ({ max }) => `A value is too long. Use at most ${max} characters.`,
  required: () => USAGE,
};

// Each task loads its own code, so that checking a file never loads Firebase.
async function createStaffTask(args: string[]) {
  const text = { type: 'string' } as const;
  const { name, login, email = null } = parseArgs({ args, options: { name: text, login: text, email: text } }).values;
  const projectId = projectToAdminister(process.env);
  if (!name || !login) throw new Error(USAGE);
  // The credentials come from a setting, so Google's libraries need not look for a metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const { createStaff } = await import('./createStaff');
  const { account, password } = await createStaff(projectId, { name, login_id: login, contact_email: email });
  return [
    `${account.name} is now staff in ${projectId}.`,
    `Sign-in ID: ${account.login_id}`,
    `Temporary password, shown only now: ${password}`,
  ].join('\n');
}

async function checkImportTask([kind, file, ...extra]: string[]) {
  if (kind !== 'students' || !file || extra.length > 0) throw new Error(USAGE);
  const { checkImport } = await import('../enrolment/checkImport');
  return JSON.stringify(await checkImport(file), null, 2);
}

function messageOf(error: unknown): string {
  if (error instanceof Problem) return REFUSALS[error.reason]?.(error.facts) ?? JSON.stringify(error);
  return error instanceof Error ? error.message : String(error);
}

const [taskName, ...args] = process.argv.slice(2);
try {
  if (taskName === 'create-staff') console.log(await createStaffTask(args));
  else if (taskName === 'check-import') console.log(await checkImportTask(args));
  else throw new Error(USAGE);
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 1;
}
