import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSavingForm } from '../../hooks/useSavingForm';

type Options<Values extends FieldValues, Result> = Omit<Parameters<typeof useSavingForm<Values, Result>>[0], 'save'> & {
  save: (changes: NoInfer<Partial<Values>>, values: NoInfer<Values>) => Promise<Result>;
};

/** A form that sends only its changed fields, so that a stale copy never reverts another user's edit. */
export function useEditForm<Values extends FieldValues, Result>({
  initial,
  save,
  ...options
}: Options<Values, Result>) {
  // A field stays in the set once sent: that request may have been applied although its response was lost.
  const [changedFields] = useState(() => new Set<string>());
  return useSavingForm<Values, Result>({
    ...options,
    // `baseline` is persisted with a draft, so a restored draft is compared with the values that it started from.
    initial: { ...initial, baseline: initial },
    save(values) {
      const baseline = values.baseline as Values;
      for (const name in baseline)
        if (JSON.stringify(values[name]) !== JSON.stringify(baseline[name])) changedFields.add(name);
      const changes = Object.fromEntries([...changedFields].map((name) => [name, values[name]]));
      return save(changes as Partial<Values>, values);
    },
  });
}
