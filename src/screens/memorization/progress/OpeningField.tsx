import {
  everyJuz,
  juzStretch,
  mergeStretches,
  mushafPagesIn,
  portionText,
  stretchesOutside,
  wholeJuzIn,
  type Stretch,
} from '@rehal/domain';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ChoiceChip, FieldFrame, Line, RoundButton, RowItem, Rows, Text } from '../../../components';
import { RangeSheet } from '../entry/RangeSheet';
import { useHifzWords } from '../useHifzWords';

/** Whole juz by a tap each, and any other ranges as a list. */
export function OpeningField({ value, onChange }: { value: Stretch[]; onChange: (stretches: Stretch[]) => void }) {
  const { t, division, pages } = useHifzWords();
  const [isAdding, setAdding] = useState(false);
  const whole = wholeJuzIn(value, division);
  const others = stretchesOutside(
    value,
    whole.map((juz) => juzStretch(juz, division)),
  );
  const add = (stretches: Stretch[]) => onChange(mergeStretches([...value, ...stretches]));
  const drop = (stretches: Stretch[]) => onChange(stretchesOutside(value, stretches));
  return (
    <FieldFrame label={t('plan.opening', { pages: pages(mushafPagesIn(value)) })}>
      <Text kind="small" ink="muted">
        {t('plan.openingHint')}
      </Text>
      <Line wrap gap="none" role="group" aria-label={t('range.units.juz')}>
        {everyJuz().map((juz) => (
          <View key={juz} style={styles.juz}>
            <ChoiceChip
              role="checkbox"
              label={String(juz)}
              chosen={whole.includes(juz)}
              onPress={() => (whole.includes(juz) ? drop : add)([juzStretch(juz, division)])}
            />
          </View>
        ))}
      </Line>
      <Rows>
        {others.map((stretch) => {
          const name = portionText([stretch]);
          return (
            <RowItem
              key={stretch.from}
              title={name}
              trailing={
                <RoundButton
                  kind="quiet"
                  icon={X}
                  label={t('common:files.remove', { name })}
                  onPress={() => drop([stretch])}
                />
              }
            />
          );
        })}
      </Rows>
      <Button kind="soft" label={t('plan.addRange')} onPress={() => setAdding(true)} />
      {isAdding && <RangeSheet portion={[]} material={null} onPick={add} onClose={() => setAdding(false)} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ juz: { flexBasis: '16%', flexGrow: 1, minWidth: 54, padding: 3 } });
