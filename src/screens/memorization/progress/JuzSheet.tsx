import {
  ayahPlace,
  countInStretches,
  juzStretch,
  mushafPagesIn,
  pageNumbersText,
  portionText,
  splitPath,
  type HifzMapPart,
  type Stretch,
} from '@rehal/domain';
import Award from 'lucide-react-native/icons/award';
import { View } from 'react-native';
import { Button, Card, dotted, Line, Sheet, Stack, Text, toast } from '../../../components';
import { useHifzDocument } from '../../../services/memorization/progress';
import { CORNER, themed } from '../../../theme';
import { useHifzWords } from '../useHifzWords';
import { ShadeLegend, useMarksOf, useShadeColors } from './shades';

/** The bar runs from the surah's first ayah to its last, so gaps show where they are. */
function SurahBar({ part }: { part: HifzMapPart }) {
  const { t } = useHifzWords();
  const styles = useStyles();
  const colors = useShadeColors();
  const marks = dotted(...useMarksOf()(part));
  const { bounds, shaded } = part;
  const [known, total] = [countInStretches(shaded), countInStretches([bounds])];
  const share = (ayahs: number) => `${(100 * ayahs) / total}%` as const;
  const amount = known > 0 ? t('map.ayahsKnown', { known, total }) : t('map.notYet');
  return (
    <Stack gap="xs">
      <Line wrap style={styles.caption}>
        <Text kind="label" ink={known > 0 ? 'text' : 'muted'}>
          {ayahPlace(bounds.from)[0]}. {portionText([bounds])}
        </Text>
        <Text kind="small" ink={part.needsRevision ? 'waiting' : known > 0 ? 'accent' : 'muted'}>
          {part.isKnown ? marks || t('map.shades.memorized') : dotted(amount, marks)}
        </Text>
      </Line>
      <View style={styles.bar}>
        {shaded.map(({ from, to, shade }) => (
          <View
            key={from}
            style={[
              styles.stretch,
              { left: share(from - bounds.from), width: share(to - from + 1), backgroundColor: colors[shade] },
            ]}
          />
        ))}
      </View>
    </Stack>
  );
}

function CertificateButton({ studentId, juz }: { studentId: string; juz: number }) {
  const { t } = useHifzWords();
  const certificate = useHifzDocument('issueJuzCertificate');
  const print = () => certificate.run({ student_id: studentId, juz }).then(() => toast(t('student.filed')));
  return <Button icon={Award} label={t('student.certificate')} busy={certificate.busy} needsNetwork onPress={print} />;
}

interface Props {
  juz: number;
  partOf: (bounds: Stretch) => HifzMapPart;
  /** The student's id, for someone who may issue their certificates. */
  certifies?: string;
  onClose: () => void;
}

export function JuzSheet({ juz, partOf, certifies, onClose }: Props) {
  const { t, show, division, pages } = useHifzWords();
  const bounds = juzStretch(juz, division);
  const { shaded, isTested } = partOf(bounds);
  return (
    <Sheet
      title={t('juz', { juz })}
      subtitle={dotted(
        t('common:progress', { done: show.number(mushafPagesIn(shaded)), total: pages(mushafPagesIn([bounds])) }),
        t('pageNumbers', { numbers: pageNumbersText([bounds]) }),
      )}
      onClose={onClose}
      footer={certifies && isTested && <CertificateButton studentId={certifies} juz={juz} />}
    >
      <ShadeLegend />
      <Card>
        {splitPath([bounds], 'surah').map((surah) => (
          <SurahBar key={surah.from} part={partOf(surah)} />
        ))}
      </Card>
    </Sheet>
  );
}

const useStyles = themed((palette) => ({
  caption: { justifyContent: 'space-between', rowGap: 0 },
  bar: { height: 8, borderRadius: CORNER.pill, overflow: 'hidden', backgroundColor: palette.tones.plain.ground },
  stretch: { position: 'absolute', top: 0, bottom: 0 },
}));
