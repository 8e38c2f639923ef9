import { askUser, Button } from '../../components';

interface Props {
  label: string;
  question: string;
  /** What follows from it. */
  body: string;
  busy: boolean;
  onAgreed: () => Promise<unknown>;
}

export function RemoveButton({ label, question, body, busy, onAgreed }: Props) {
  const remove = async () => (await askUser({ title: question, body, confirm: label, danger: true })) && onAgreed();
  return <Button kind="danger" size="compact" label={label} busy={busy} needsNetwork onPress={remove} />;
}
