import { schoolInstant, type Instant } from '@rehal/domain';
import { useSchool, useTimeOfDay, useToday } from '../../context/school';

/** By the phone's clock, so it only labels work that is not yet in. The server decides what is late. */
export const useThisMinute = (): Instant => schoolInstant(useToday(), useTimeOfDay(), useSchool().zone).toISOString();
