export * from './arrears';
export * from './bills';
export type * from './records';
export * from './rupiah';
export * from './schedule';
export * from './split';
