import { DEV_PROJECT } from '../../dev/project';
import { CAST, TEST_PASSWORD } from '../../dev/school/cast';

/** Text that only dev/ holds. */
export const DEV_TRACES = [DEV_PROJECT, TEST_PASSWORD, CAST.parent.login, CAST.staff.name, 'for-the-emulator-only'];
