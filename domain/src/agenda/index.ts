export * from './entries';
export type * from './records';
