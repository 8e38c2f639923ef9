import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { Line, Text, Touch } from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { useNavigator } from '../../../navigation/types';
import type { CircleMember } from '../../../services/memorization/circles';
import { CORNER, SPACE, usePalette } from '../../../theme';
import { useConcerns } from './useConcerns';

const COUNTED = [
  ['behind', 'bad'],
  ['silent', 'waiting'],
  ['ready', 'good'],
] as const;

export const ConcernCounts = memo(function ConcernCounts({
  circleId,
  members,
}: {
  circleId: string;
  members: CircleMember[];
}) {
  const { t } = useWords('memorization');
  const { tones } = usePalette();
  const navigation = useNavigator();
  // Null on the first frame, so that the rows do not wait for every member's counts.
  const deferredMembers = useDeferredValue<CircleMember[] | null>(members, null);
  const listConcerned = useConcerns(deferredMembers ?? []);
  return (
    <Line>
      {COUNTED.map(([concern, ownTone]) => {
        const count = deferredMembers && listConcerned(concern).data?.length;
        const tone = count ? ownTone : 'plain';
        return (
          <Touch
            key={concern}
            onPress={() => navigation.navigate('HifzFollowUp', { circle: circleId, concern })}
            style={[styles.count, { backgroundColor: tones[tone].ground }]}
          >
            <Text kind="title" ink={tone} center>
              {count ?? '–'}
            </Text>
            <Text kind="small" ink={tone} center>
              {t(`followUp.concerns.${concern}`)}
            </Text>
          </Touch>
        );
      })}
    </Line>
  );
});

const styles = StyleSheet.create({
  count: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: 6,
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.control,
  },
});
