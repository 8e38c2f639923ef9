export * from './deadlines';
export * from './records';
export * from './standing';
