import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useSavingForm } from '../../hooks/useSavingForm';

type Options<Values extends FieldValues, Result> = Omit<Parameters<typeof useSavingForm<Values, Result>>[0], 'save'> & {
  save: (changes: NoInfer<Partial<Values>>, values: NoInfer<Values>) => Promise<Result>;
};

/** A form that sends only what was changed in it, so that an old cached copy never undoes someone else's edit. */
export function useEditForm<Values extends FieldValues, Result>({ save, ...options }: Options<Values, Result>) {
  const [opened] = useState(options.initial);
  // A field stays in once it has been sent: that save may have arrived although its reply did not.
  const [sent] = useState(() => new Set<string>());
  return useSavingForm<Values, Result>({
    ...options,
    save(values) {
      for (const name in values) if (JSON.stringify(values[name]) !== JSON.stringify(opened[name])) sent.add(name);
      return save(Object.fromEntries([...sent].map((name) => [name, values[name]])) as Partial<Values>, values);
    },
  });
}
