import { schoolTime, type Day, type Instant, type TeacherCheckIn } from '@rehal/domain';
import { attendanceCommands } from '@rehal/domain/attendance/commands';
import { Button, ClockField, FormSheet, toast } from '../../components';
import { useSchool } from '../../context/school';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useCorrectCheckIn } from '../../services/attendance/checkIns';

interface Props {
  teacher: { id: string; name: string };
  date: Day;
  record: TeacherCheckIn | undefined;
  onClose: () => void;
}

/** Staff enter the times of a teacher who forgot to, or had no signal. */
export function CheckInSheet({ teacher, date, record, onClose }: Props) {
  const { t, show } = useWords('attendance');
  const { zone } = useSchool();
  const timeOf = (at: Instant | null | undefined) => (at ? schoolTime(new Date(at), zone) : '');
  const form = useSavingForm({
    schema: attendanceCommands.correctCheckIn.input,
    initial: { teacher_id: teacher.id, date, check_in: timeOf(record?.check_in), check_out: timeOf(record?.check_out) },
    save: useCorrectCheckIn().run,
    onSaved() {
      onClose();
      toast(t('common:saved'));
    },
  });
  return (
    <FormSheet form={form} title={teacher.name} subtitle={show.fullDay(date)} onClose={onClose}>
      <ClockField label={t('checkIn.timeIn')} {...form.field('check_in')} />
      <ClockField label={t('checkIn.timeOut')} {...form.field('check_out')} />
      {form.values.check_out ? (
        <Button kind="quiet" label={t('checkIn.clearOut')} onPress={() => form.set('check_out', '')} />
      ) : null}
    </FormSheet>
  );
}
