import { Card, Line, Loaded, Meter, Pill, Text } from '../../../components';
import type { CircleMember } from '../../../services/memorization/circles';
import { usePaceOf } from '../../../services/memorization/plans';
import { derive } from '../../../utils/loadable';
import { useHifzWords } from '../useHifzWords';

const STANDING_TONES = { reached: 'good', onTrack: 'accent', behind: 'waiting' } as const;

export function PaceCard(member: Omit<CircleMember, 'id'>) {
  const { t, show, pages } = useHifzWords();
  return (
    <Loaded read={derive(usePaceOf([member.student]), (paceOf) => paceOf(member))} small>
      {({ gained, perWeek, goal }) => (
        <Card>
          <Line>
            <Text kind="strong" grow>
              {t('pace.gained', { pages: pages(gained) })}
            </Text>
            {goal && <Pill label={t(`pace.${goal.standing}`)} tone={STANDING_TONES[goal.standing]} />}
          </Line>
          {goal && (
            <Meter
              label={t('pace.target')}
              done={gained}
              total={goal.pages}
              amount={t('common:progress', { done: show.number(gained), total: pages(goal.pages) })}
              tone={STANDING_TONES[goal.standing]}
            />
          )}
          <Text kind="small" ink="muted">
            {t('pace.average', { pages: pages(perWeek) })}{' '}
            {goal
              ? goal.neededPerWeek > 0 &&
                t('pace.needed', { pages: pages(goal.neededPerWeek), day: show.day(goal.dueOn) })
              : t('pace.noTarget')}
          </Text>
        </Card>
      )}
    </Loaded>
  );
}
