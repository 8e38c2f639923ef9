export * from './ChoiceFields';
export * from './FieldFrame';
export * from './MomentFields';
export * from './SearchPill';
export * from './TextField';
