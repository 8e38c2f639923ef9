import { listOf } from '@rehal/domain';

export const unfinishedRuns = listOf('runs', { where: { finished: '==' }, limit: 10 });
