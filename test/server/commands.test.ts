import type { CommandName, Problem } from '@rehal/domain';
import { commands } from '@rehal/domain/commands';
import { describe, expect, test } from 'vitest';
import { tables } from '../access';
import { callersOf } from '../access/callers';
import type { Actor } from '../access/table';
import { everythingStored, testSchool } from '../support/school';

const REFUSALS = ['not-authorized', 'deactivated', 'signed-out'];
const rows = tables.flatMap((table) => Object.entries(table.commands ?? {}));
const outcomeOf = (work: Promise<unknown>) =>
  work.then(
    () => 'done',
    (problem: Problem) => problem.reason,
  );

/** The input with each of its fields in turn made malformed or oversized. */
function spoiled(input: object): unknown[] {
  const perField = Object.entries(input).flatMap(([field, value]: [string, unknown]) => {
    const oversized = Array.isArray(value) ? Array<unknown>(50_000).fill(value[0] ?? 'x') : 'x/'.repeat(8_000_000);
    return [
      { ...input, [field]: [[{ odd: true }]] },
      { ...input, [field]: oversized },
    ];
  });
  return [null, 'text', ...perField];
}

test('every command is in the table', () => {
  expect(rows.map(([name]) => name).sort()).toEqual(Object.keys(commands).sort());
});

describe.each(rows)('%s', (key, { arrange, allowed }) => {
  const name = key as CommandName;

  test('refuses everyone else, and spoiled input, with a reason and no change', async () => {
    const school = await testSchool();
    const [actor = 'staff'] = allowed;
    const input = await arrange(school, actor);
    const others = (await callersOf(school)).filter(([caller]) => !allowed.includes(caller as Actor));
    const before = await everythingStored(school);

    for (const [caller, token] of [...others, ['a signed-out visitor', undefined] as const]) {
      expect(REFUSALS, caller).toContain(await outcomeOf(school.server.command(token, { name, input })));
    }
    const token = await school.as(actor).token();
    const outcomes = await Promise.all(
      spoiled(input).map((bad) => outcomeOf(school.server.command(token, { name, input: bad }))),
    );
    expect(outcomes).not.toContain('done');
    expect(outcomes).not.toContain('server-fault');
    expect(await everythingStored(school)).toEqual(before);
  });

  test.each(allowed)('works for %s, and has one effect when sent again after a lost reply', async (actor) => {
    const school = await testSchool();
    const input = await arrange(school, actor);
    await school.as(actor).run(name, input);
    const afterOne = await everythingStored(school);
    await school.as(actor).run(name, input);
    expect(await everythingStored(school)).toEqual(afterOne);
  });
});
