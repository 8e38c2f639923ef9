import { isReason, type Reason } from '../reasons';

export type ProblemFacts = Record<string, string | number>;

/** What crosses the wire, and what a failed draft keeps. `field` is a dotted path in the command's input. */
export interface ProblemData {
  reason: Reason;
  facts?: ProblemFacts;
  field?: string;
}

/** A failure that a user can be told about. */
export class Problem extends Error {
  readonly reason: Reason;
  readonly facts: ProblemFacts;
  readonly field?: string;

  constructor(reason: Reason, facts: ProblemFacts = {}, field?: string) {
    super(reason);
    this.reason = reason;
    this.facts = facts;
    this.field = field;
  }

  /** The problem that a reply describes, if it describes one. */
  static revive(data: unknown): Problem | null {
    const { reason, facts, field } = (data ?? {}) as Partial<ProblemData>;
    return isReason(reason) ? new Problem(reason, facts, field ?? undefined) : null;
  }

  toJSON(): ProblemData {
    return { reason: this.reason, facts: this.facts, ...(this.field && { field: this.field }) };
  }
}
