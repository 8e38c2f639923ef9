export * from './blocks';
export * from './pdf';
export * from './pictures';
export * from './signers';
export * from './spreadsheet';
export * from './table';
export * from './text';
