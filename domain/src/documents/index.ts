export * from './letters';
export * from './records';
export * from './standardLetters';
