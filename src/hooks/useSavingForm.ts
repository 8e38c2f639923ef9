import { toNestErrors } from '@hookform/resolvers';
import { checkInput, type Problem } from '@rehal/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { z } from 'zod';
import { explain } from '../locales';
import { discardFilesIn } from '../services/files/kept';
import { problemOf } from '../services/requests';
import { deviceSlot } from '../utils/deviceSlot';

interface FormOptions<Values extends FieldValues, Result> {
  /** Usually the command's own `input`. */
  schema: z.ZodType<unknown, Values>;
  /** Read once. Make a new record's id here, so that Retry sends the same one. */
  initial: NoInfer<Values>;
  save: (values: NoInfer<Values>) => Promise<Result>;
  onSaved?: (result: Result, values: NoInfer<Values>) => void;
  /** Keeps what is typed on the device under this key, which must hold the user's id, until saved or discarded. */
  keepAs?: string;
}

/** What `FormPage` and `FormSheet` need. */
export interface SavingForm {
  submit: () => void;
  saving: boolean;
  isDirty: boolean;
  /** False while kept values are being read. */
  isReady: boolean;
  isSaved: () => boolean;
  discard: () => void;
  hasFieldErrors: boolean;
  /** A failure that belongs to no field. */
  problem: Problem | null;
  /** After a stale edit was refused: sends it again over the newer version. */
  overwrite?: () => void;
}

const resolverFor =
  <Values extends FieldValues>(schema: z.ZodType): Resolver<Values> =>
  (values, _context, options) => {
    const checked = checkInput(schema, values);
    if (checked.ok) return { values, errors: {} };
    const byField = [...checked.problems]
      .reverse()
      .map((problem) => [problem.field ?? 'whole', { type: problem.reason, message: explain(problem) }]);
    return { values: {}, errors: toNestErrors(Object.fromEntries(byField), options) };
  };

/** A form checked by the same schema as the server. A failed save keeps what was typed. */
export function useSavingForm<Values extends FieldValues, Result>({
  schema,
  initial,
  save,
  onSaved,
  keepAs,
}: FormOptions<Values, Result>) {
  const { control, formState, getValues, handleSubmit, reset, setError, setValue } = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: resolverFor(schema),
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const values = useWatch({ control }) as Values;
  const kept = useMemo(() => (keepAs ? deviceSlot<Values>(`form/${keepAs}`) : null), [keepAs]);
  const [isReady, setReady] = useState(!kept);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [shownFields] = useState(() => new Set<string>());
  const saved = useRef(false);

  useEffect(() => {
    void kept
      ?.read()
      .then((stored) => stored && reset({ ...getValues(), ...stored }, { keepDefaultValues: true }))
      .finally(() => setReady(true));
  }, [kept, getValues, reset]);

  function set<Name extends FieldPath<Values>>(name: Name, value: FieldPathValue<Values, Name>) {
    saved.current = false;
    setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
    kept?.write(getValues()).catch(setProblem);
  }

  async function send(checked: Values) {
    try {
      const result = await save(checked);
      saved.current = true;
      void kept?.clear();
      onSaved?.(result, checked);
    } catch (error) {
      const failure = problemOf(error);
      if (failure.field && shownFields.has(failure.field))
        setError(failure.field as FieldPath<Values>, { message: explain(failure) });
      else setProblem(failure);
    }
  }

  function submit() {
    if (isSubmitting) return;
    setProblem(null);
    void handleSubmit(send)();
  }

  const newer = problem?.reason === 'stale' && problem.facts.revision;
  function overwrite() {
    reset({ ...getValues(), revision: newer }, { keepDefaultValues: true });
    submit();
  }

  return {
    values,
    set,
    /** Spread into a field: `<TextField label="…" {...form.field('title')} />`. */
    field<Name extends FieldPath<Values>>(name: Name) {
      shownFields.add(name);
      return {
        value: get(values, name) as FieldPathValue<Values, Name>,
        onChange: (value: FieldPathValue<Values, Name>) => set(name, value),
        error: (get(errors, name) as { message?: string } | undefined)?.message,
      };
    },
    submit,
    overwrite: typeof newer === 'number' && 'revision' in values ? overwrite : undefined,
    discard() {
      void kept?.clear();
      void discardFilesIn(getValues());
    },
    saving: isSubmitting,
    isDirty,
    isReady,
    isSaved: () => saved.current,
    hasFieldErrors: Object.keys(errors).length > 0,
    problem,
  };
}
