export type * from './records';
export * from './rosters';
export * from './settings';
export * from './terms';
export * from './timetable';
