import { listOf } from '@rehal/domain';

export const slipPrintsOfYear = listOf('slip_prints', { where: { academic_year: '==' } });
