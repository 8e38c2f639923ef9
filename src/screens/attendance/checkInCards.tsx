import type { Day, TeacherCheckIn } from '@rehal/domain';
import { useState } from 'react';
import { dotted } from '../../components';
import { useToday } from '../../context/school';
import { useWords } from '../../hooks/useWords';
import { useTeachersOn } from '../../services/attendance/checkIns';
import { derive } from '../../utils/loadable';
import { CheckInSheet } from './CheckInSheet';
import type { StatusPill } from './lessonParts';

export interface DayCard {
  id: string;
  title: string;
  facts: string;
  status: StatusPill;
  onPress?: () => void;
}

/** A card for each teacher, and the sheet that one opens. With no day, it waits. */
export function useCheckInCards(day: Day | null) {
  const { t, show } = useWords('attendance');
  const isToday = day === useToday();
  const teachers = useTeachersOn(day);
  const [openId, setOpenId] = useState<string | null>(null);
  const open = teachers.data?.find(({ id }) => id === openId);
  const factsOf = ({ check_in, check_out, corrected_by_name }: TeacherCheckIn) =>
    dotted(
      t('checkIn.came', { time: show.clock(check_in) }),
      check_out && t('checkIn.left', { time: show.clock(check_out) }),
      corrected_by_name && t('checkIn.correctedBy', { name: corrected_by_name }),
    );

  return {
    cards: derive(teachers, (all) =>
      all.map(({ id, name, checkIns: [record] }): DayCard => ({
        id,
        title: name,
        facts: record ? factsOf(record) : '',
        status: record
          ? { label: t('common:marks.present'), tone: 'good' }
          : { label: t(isToday ? 'checkIn.notYet' : 'checkIn.never'), tone: 'plain' },
        onPress: () => setOpenId(id),
      })),
    ),
    sheet: day && open && (
      <CheckInSheet teacher={open} date={day} record={open.checkIns[0]} onClose={() => setOpenId(null)} />
    ),
  };
}
