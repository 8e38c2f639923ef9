export * from './points';
export * from './records';
