import type { FieldPath, FieldPathValue } from 'react-hook-form';
import { Button, Line, type Press } from '../../components';
import type { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';

export function VersionChoice({ onTheirs, onMine }: { onTheirs?: Press; onMine: Press }) {
  const { t } = useWords('grades');
  return (
    <Line>
      {onTheirs && <Button kind="soft" size="share" label={t('conflict.theirs')} onPress={onTheirs} />}
      <Button kind="soft" size="share" label={t('conflict.mine')} onPress={onMine} />
    </Line>
  );
}

interface Props<Values extends { revision: number }> {
  form: ReturnType<typeof useSavingForm<Values, unknown>>;
  /** The stored record as the form would hold it. */
  latest: NoInfer<Values> | null;
}

/** The way on from a save that was refused as stale: load the newer version, or save over it. */
export function StaleEdit<Values extends { revision: number }>({ form, latest }: Props<Values>) {
  const revision = form.problem?.reason === 'stale' ? Number(form.problem.facts.revision) : 0;
  if (revision <= form.values.revision) return null;
  function fill(values: object) {
    for (const [name, value] of Object.entries(values))
      form.set(name as FieldPath<Values>, value as FieldPathValue<Values, FieldPath<Values>>);
  }
  function saveOver() {
    fill({ revision });
    form.submit();
  }
  return <VersionChoice onTheirs={latest ? () => fill(latest) : undefined} onMine={saveOver} />;
}
