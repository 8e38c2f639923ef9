export * from './blocks';
export * from './pdf';
export * from './spreadsheet';
export * from './table';
export * from './text';
