import { RECITAL_GRADES, type RecitalGrade } from '@rehal/domain';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Line, Text, Touch } from '../../../components';
import { useWords } from '../../../hooks/useWords';
import { CORNER, usePalette } from '../../../theme';
import { RECITAL_TONES } from '../useHifzWords';

interface Props {
  onGrade: (grade: RecitalGrade) => void;
  /** The grade that is on its way. */
  sending: RecitalGrade | null;
  disabled: boolean;
}

/** Tapping a grade saves the entry. */
export function GradeButtons({ onGrade, sending, disabled }: Props) {
  const { t } = useWords('memorization');
  const { tones } = usePalette();
  return (
    <Line>
      {RECITAL_GRADES.map((grade) => {
        const tone = RECITAL_TONES[grade];
        const { ground, ink } = tones[tone];
        return (
          <Touch
            key={grade}
            aria-label={t('entry.saveAs', { grade: t(`grades.${grade}`) })}
            disabled={disabled || sending !== null}
            onPress={() => onGrade(grade)}
            style={[styles.button, { backgroundColor: ground, borderColor: ink }, disabled && styles.off]}
          >
            {sending === grade ? (
              <ActivityIndicator aria-hidden color={ink} />
            ) : (
              <Text kind={grade === 'repeat' ? 'strong' : 'name'} ink={tone} center maxFontSizeMultiplier={1.2}>
                {t(`grades.${grade}`)}
              </Text>
            )}
          </Touch>
        );
      })}
    </Line>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 60, justifyContent: 'center', borderRadius: CORNER.control, borderWidth: 1.5 },
  off: { opacity: 0.45 },
});
