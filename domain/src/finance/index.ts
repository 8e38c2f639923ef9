export * from './arrears';
export * from './bills';
export * from './records';
export * from './rupiah';
export * from './schedule';
export * from './split';
