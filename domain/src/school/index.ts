export * from './classNames';
export * from './newYear';
export type * from './records';
export * from './rosters';
export * from './settings';
export * from './stays';
export * from './terms';
export * from './timetable';
