export * from './deadlines';
export * from './recipients';
export * from './records';
export * from './standing';
