import type { CollectionName } from '@rehal/domain';
import type { CommandContext } from './context';
import type { Writer } from './database';

/** Records who changed money, roles or locked attendance. Call it only when something really changes. */
export function audit(
  { db, caller, command, now }: CommandContext,
  writer: Writer,
  target: { type: CollectionName; id: string },
  details: Record<string, unknown> = {},
): void {
  const ref = db.all('audit_entries').doc();
  writer.set(ref, {
    id: ref.id,
    action: command.name,
    target_type: target.type,
    target_id: target.id,
    by: caller.id,
    by_name: caller.name,
    at: now,
    details,
  });
}
