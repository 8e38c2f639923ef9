export * from './courses';
export type * from './records';
export * from './scores';
