export * from './events';
export * from './records';
