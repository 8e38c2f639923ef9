export * from './blocks';
export * from './pdf';
export * from './pictures';
export * from './spreadsheet';
export * from './table';
export * from './text';
