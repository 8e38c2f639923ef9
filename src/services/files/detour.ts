import { deviceSlot } from '../../utils/deviceSlot';

/** The screen that opened the camera or a picker. Android may kill the app meanwhile, and it then reopens there. */
export interface Detour {
  name: string;
  params?: object;
  reopened?: boolean;
}

export const detourOf = (userId: string) => deviceSlot<Detour>(`detour/${userId}`);
