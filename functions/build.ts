import path from 'node:path';
import { bundleServer } from './bundle';

void bundleServer('functions/src/index.ts', path.resolve(process.argv[2] ?? 'functions/dist')).then((bundler) =>
  bundler.dispose(),
);
