import type { Day, TimeOfDay } from '@rehal/domain';
import { FieldFrame, type Editable } from './FieldFrame';
import { MomentInput } from './MomentInput';

export function DayField({
  value,
  onChange,
  min,
  max,
  ...frame
}: Editable<Day, Day | null | undefined> & { min?: Day; max?: Day }) {
  return (
    <FieldFrame {...frame}>
      <MomentInput
        mode="date"
        label={frame.label}
        isRefused={Boolean(frame.error)}
        value={value ?? ''}
        onChange={onChange}
        min={min}
        max={max}
      />
    </FieldFrame>
  );
}

export function ClockField({ value, onChange, ...frame }: Editable<TimeOfDay, TimeOfDay | null | undefined>) {
  return (
    <FieldFrame {...frame}>
      <MomentInput
        mode="time"
        label={frame.label}
        isRefused={Boolean(frame.error)}
        value={value ?? ''}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
