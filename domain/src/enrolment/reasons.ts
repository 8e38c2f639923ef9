export const ENROLMENT_REASONS = [] as const;
