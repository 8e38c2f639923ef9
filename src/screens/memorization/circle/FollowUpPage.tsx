import type { StudyCircle } from '@rehal/domain';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { useState } from 'react';
import { Blank, Button, DeferredList, Group, Loaded, Notice, Page, RowItem, Rows, Text } from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { useParams } from '../../../navigation/types';
import { useCircleMembers, useCircles, type CircleMember } from '../../../services/memorization/circles';
import { usePaceOf } from '../../../services/memorization/plans';
import { ready, type Loadable } from '../../../utils/loadable';
import { Segments } from '../Segments';
import { CONCERNS, useConcerns, type Concern } from './useConcerns';
import { useOpenStudent } from './useOpenStudent';
import { WithCircle } from './WithCircle';

/** Each circle costs a read per member, so a large school's are loaded on request, doubling each time. */
const FIRST_CIRCLES = 3;

function Findings({ members, concern }: { members: CircleMember[]; concern: Concern }) {
  const { t } = useWords('memorization');
  const openStudent = useOpenStudent();
  return (
    <Loaded read={useConcerns(members)(concern)} small>
      {(findings) =>
        findings.length === 0 ? (
          <Notice tone="plain" text={t('followUp.nobody')} />
        ) : (
          <Rows>
            <DeferredList initialCount={6}>
              {findings.map(({ member: { id, student, progress }, text }) => (
                <RowItem key={id} title={student.name} facts={text} onPress={() => openStudent(student, progress)} />
              ))}
            </DeferredList>
          </Rows>
        )
      }
    </Loaded>
  );
}

function CircleFindings({ circle, concern }: { circle: StudyCircle; concern: Concern }) {
  return (
    <Group label={circle.name}>
      <Loaded read={useCircleMembers(circle)} small>
        {(members) => <Findings members={members} concern={concern} />}
      </Loaded>
    </Group>
  );
}

function FollowUp({ circles, asked }: { circles: Loadable<StudyCircle[]>; asked?: string }) {
  const { t } = useWords('memorization');
  const [concern, setConcern] = useState(CONCERNS.find((each) => each === asked) ?? 'behind');
  const [shown, setShown] = useState(FIRST_CIRCLES);
  // Starts the pace queries in parallel with the members', which saves a round trip.
  usePaceOf([]);
  const choices = CONCERNS.map((value) => ({ value, label: t(`followUp.concerns.${value}`) }));
  return (
    <Page
      title={t('followUp.title')}
      toolbar={<Segments label={t('followUp.title')} choices={choices} value={concern} onChange={setConcern} />}
    >
      {circles.data?.length !== 0 && <Text ink="muted">{t(`followUp.hints.${concern}`)}</Text>}
      <Loaded read={circles}>
        {(all) => (
          <>
            {all.length === 0 && <Blank icon={BookOpenText} title={t('circle.none')} hint={t('followUp.noCircles')} />}
            {all.slice(0, shown).map((circle) => (
              <CircleFindings key={circle.id} circle={circle} concern={concern} />
            ))}
            {all.length > shown && (
              <Button
                kind="soft"
                label={t('followUp.more', { left: all.length - shown })}
                onPress={() => setShown(shown * 2)}
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}

const AcrossCircles = ({ asked }: { asked?: string }) => <FollowUp circles={useCircles()} asked={asked} />;

export function FollowUpPage() {
  const { circle: id, concern } = useParams<'HifzFollowUp'>() ?? {};
  if (!id) return <AcrossCircles asked={concern} />;
  return <WithCircle id={id}>{(circle) => <FollowUp circles={ready([circle])} asked={concern} />}</WithCircle>;
}
