import { plusMonths, sameTerm, termOf, type Month, type Term } from '@rehal/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useSchool } from '../context/school';
import { useWords } from '../hooks/useWords';
import { CORNER, LIFT, themed, useIsNarrow } from '../theme';
import { RoundButton } from './Button';
import { Line } from './layout';
import { Text } from './Text';

interface Props {
  text: string;
  onStep: (by: -1 | 1) => void;
  atStart?: boolean;
  atEnd?: boolean;
  /** What the two arrows are called. */
  labels?: [back: string, forward: string];
}

export function PeriodStepper({ text, onStep, atStart, atEnd, labels }: Props) {
  const { t } = useWords('common');
  const [back, forward] = labels ?? [t('previous'), t('next')];
  return (
    <Line gap="none" style={useStyles().stepper}>
      <RoundButton kind="quiet" icon={ChevronLeft} label={back} disabled={atStart} onPress={() => onStep(-1)} />
      <Text kind={useIsNarrow() ? 'label' : 'strong'} center grow>
        {text}
      </Text>
      <RoundButton kind="quiet" icon={ChevronRight} label={forward} disabled={atEnd} onPress={() => onStep(1)} />
    </Line>
  );
}

export function MonthStepper({
  value,
  onChange,
  last,
}: {
  value: Month;
  onChange: (month: Month) => void;
  last?: Month;
}) {
  const { t, show } = useWords('common');
  return (
    <PeriodStepper
      text={show.month(value)}
      onStep={(by) => onChange(plusMonths(value, by))}
      atEnd={last !== undefined && value >= last}
      labels={[t('previousMonth'), t('nextMonth')]}
    />
  );
}

/** Steps through the school's semesters so far. */
export function TermStepper({ value, onChange }: { value: Term; onChange: (term: Term) => void }) {
  const { terms } = useSchool();
  const { show } = useWords('common');
  const position = terms.findIndex((term) => sameTerm(term, value));
  return (
    <PeriodStepper
      text={show.term(value)}
      onStep={(by) => onChange(termOf(terms[position + by] ?? value))}
      atStart={position <= 0}
      atEnd={position === terms.length - 1}
    />
  );
}

const useStyles = themed((palette) => ({
  stepper: { backgroundColor: palette.card, borderRadius: CORNER.pill, boxShadow: LIFT.row },
}));
