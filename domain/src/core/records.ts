import type { Instant } from './days';
import type { Mime } from './media';

export interface AuditEntry {
  id: string;
  /** The command's name. */
  action: string;
  target_type: string;
  target_id: string;
  by: string;
  by_name: string;
  at: Instant;
  details: Record<string, unknown>;
}

export interface RunProgress {
  done: number;
  total: number;
  finished: boolean;
}

/** Work too large for one transaction. Sending its command again resumes it. */
export interface Run extends RunProgress {
  id: string;
  command: string;
  /** The command's input as JSON, kept until the run ends. Null when it is too large to keep. */
  input: string | null;
  /** Shown to whoever resumes it. */
  label: string;
  /** The key of the last item done. */
  cursor: string;
  by: string;
  started_at: Instant;
}

export interface StoredFile {
  id: string;
  path: string;
  sha256: string;
  mime: Mime;
  bytes: number;
  uploaded_at: Instant;
}

export interface CoreCollections {
  audit_entries: AuditEntry;
  counters: { id: string; value: number };
  media_files: StoredFile;
  runs: Run;
}
