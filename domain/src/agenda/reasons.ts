export const AGENDA_REASONS = [] as const;
