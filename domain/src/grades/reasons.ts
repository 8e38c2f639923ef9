export const GRADES_REASONS = ['bad-score', 'bad-weight', 'not-in-this-class', 'class-of-another-year'] as const;
