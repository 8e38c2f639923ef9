export * from './membership';
export * from './records';
export * from './register';
export * from './results';
export * from './schedule';
export * from './wording';
