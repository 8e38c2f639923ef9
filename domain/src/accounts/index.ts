export * from './audience';
export * from './identifiers';
export * from './records';
export * from './search';
