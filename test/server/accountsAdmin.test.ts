import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { SCHOOL_ID } from '@rehal/domain';
import { need } from '@rehal/functions/core/database';
import { expect, onTestFinished, test } from 'vitest';
import { testSchool } from '../support/school';
import { runningEmulators } from '../support/stack';
import { accountOf, addressOf, passwordOf } from './accountsSupport';

function admin(project: string, ...args: string[]) {
  const { auth, firestore } = runningEmulators();
  const env = {
    ...process.env,
    GOOGLE_CLOUD_PROJECT: project,
    FIREBASE_AUTH_EMULATOR_HOST: auth,
    FIRESTORE_EMULATOR_HOST: firestore,
  };
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'functions/src/admin/cli.ts', ...args], { env });
}
const CREATE_STAFF = ['create-staff', '--name', 'Siti Aminah', '--login', '1001'];

test('create-staff opens an empty project, once for each identifier', async () => {
  const school = await testSchool();
  await school.wipe();
  const { stdout } = await admin(school.projectId, ...CREATE_STAFF);

  const { uid, customClaims } = await school.auth.getUserByEmail(await addressOf(school, '1001'));
  expect(customClaims).toEqual({ roles: ['staff'], active: true });
  expect(stdout).toContain(`shown only now: ${await passwordOf(school, uid)}\n`);
  expect(await accountOf(school, uid)).toMatchObject({ name: 'Siti Aminah', must_change_password: true });
  expect(await need(school.db.ref('school', SCHOOL_ID))).toMatchObject({ name: '', zone: 'WIB' });
  await expect(admin(school.projectId, ...CREATE_STAFF)).rejects.toThrow('Siti Aminah already signs in with this');
});

test('create-staff names a missing project', () =>
  expect(admin('', ...CREATE_STAFF)).rejects.toThrow('Set GOOGLE_CLOUD_PROJECT'));

test('check-import prints JSON with no project set', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'rehal-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = path.join(folder, 'siswa.csv');
  await writeFile(file, 'Nama;NIS;Kelas\nZaid Abdullah;00123;X-1\n');
  const { stdout } = await admin('', 'check-import', 'students', file);
  expect(JSON.parse(stdout)).toMatchObject({
    rows: [{ name: 'Zaid Abdullah', nis: '00123', grade_level: 10 }],
    problems: [],
  });
});
