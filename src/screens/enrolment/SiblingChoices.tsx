import type { SiblingProposal } from '@rehal/domain';
import { Button, dotted, Text, TickRow, toggled } from '../../components';
import { useWords } from '../../hooks/useWords';
import { UnfoldingGroup } from './UnfoldingGroup';

interface Props {
  proposals: SiblingProposal[];
  ticked: string[];
  onChange: (phones: string[]) => void;
  isLocked: boolean;
}

// More than this under one number is likelier a dormitory's or the office's phone than a family's.
const LARGEST_USUAL_FAMILY = 4;

const isPlain = ({ names_agree, children }: SiblingProposal) => names_agree && children.length <= LARGEST_USUAL_FAMILY;

export function SiblingChoices({ proposals, ticked, onChange, isLocked }: Props) {
  const { t } = useWords('enrolment');
  const plain = proposals.filter(isPlain);
  const unticked = plain.map(({ phone }) => phone).filter((phone) => !ticked.includes(phone));
  const doubtfulFirst = [...proposals.filter((proposal) => !isPlain(proposal)), ...plain];

  function row({ phone, children, account_name, names_agree }: SiblingProposal) {
    const parents = [...new Set([account_name, ...children.map(({ parent_name }) => parent_name)])].filter(Boolean);
    const differ = !names_agree && parents.length > 1;
    const named = (linked: boolean) =>
      children.filter((child) => child.linked === linked).map((child) => `${child.name} (${child.class_name})`);
    const owner = dotted(phone, differ ? t('siblings.differ', { names: parents.join(' / ') }) : parents[0]);
    const present = named(true).join(', ');
    return (
      <TickRow
        title={named(false).join('\n')}
        facts={present ? `${owner}\n${t('siblings.linked', { names: present })}` : owner}
        value={ticked.includes(phone)}
        disabled={isLocked}
        onChange={() => onChange(toggled(ticked, phone))}
      />
    );
  }

  return (
    <UnfoldingGroup label={t('siblings.title')} items={doubtfulFirst} row={row}>
      <Text ink="muted">{t('siblings.hint')}</Text>
      {unticked.length > 1 && !isLocked && (
        <Button
          kind="soft"
          size="compact"
          label={t('siblings.tickPlain', { families: unticked.length })}
          onPress={() => onChange([...ticked, ...unticked])}
        />
      )}
    </UnfoldingGroup>
  );
}
