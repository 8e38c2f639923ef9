export * from './months';
export * from './records';
export * from './registers';
export * from './schoolDay';
export * from './sheets';
