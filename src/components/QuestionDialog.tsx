import { Modal, View } from 'react-native';
import { useWords } from '../hooks/useWords';
import { CORNER, SPACE, themed } from '../theme';
import { Button } from './Button';
import { Stack } from './layout';
import type { OpenQuestion } from './overlays';
import { Text } from './Text';

export function QuestionDialog({ question }: { question: OpenQuestion }) {
  const { t } = useWords('common');
  const styles = useStyles();
  const { title, body, confirm, cancel = t('cancel'), danger, answer } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <View style={styles.scrim}>
        <Stack gap="lg" style={styles.dialog}>
          <Text kind="title" role="heading">
            {title}
          </Text>
          {body ? <Text ink="muted">{body}</Text> : null}
          <Stack gap="sm">
            <Button label={confirm} kind={danger ? 'danger' : 'solid'} onPress={() => answer(true)} />
            {cancel ? <Button label={cancel} kind="soft" onPress={() => answer(false)} /> : null}
          </Stack>
        </Stack>
      </View>
    </Modal>
  );
}

const useStyles = themed((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    backgroundColor: palette.card,
    borderRadius: CORNER.sheet,
    padding: SPACE.xl,
  },
}));
