import { signInInput } from '@rehal/domain/accounts/signIn';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Line, ProblemNotice, Stack, Text, TextField } from '../../components';
import { RehalMark, SoftGlow } from '../../components/artwork';
import { useServices } from '../../context/services';
import type { Entrance } from '../../context/session';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { LANGUAGE_NAMES, switchLanguage } from '../../locales';
import { signInAs } from '../../services/accounts/signIn';
import { CORNER, LIFT, NIGHT, SERIF, SPACE, themed } from '../../theme';
import { ResetSheet } from './ResetSheet';

export function SignInPage({ ended, enter }: Entrance) {
  const styles = useStyles();
  const { t, language } = useWords('accounts');
  const { top, bottom } = useSafeAreaInsets();
  const { firebase } = useServices();
  const [isResetting, setResetting] = useState(false);
  const form = useSavingForm({
    schema: signInInput,
    initial: { identifier: '', password: '' },
    save: ({ identifier, password }) => signInAs(firebase, identifier, password),
    onSaved: (account, { password }) => enter(account, password),
  });
  const otherLanguage = language === 'id' ? 'en' : 'id';
  const isCutOff = form.problem?.reason === 'offline' || form.problem?.reason === 'timeout';

  return (
    <ScrollView
      style={styles.page}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingTop: top + SPACE.lg, paddingBottom: bottom + SPACE.xl }]}
    >
      <Line gap="md">
        <RehalMark size={44} />
        <Text kind="title" grow>
          Rehal
        </Text>
        <View style={styles.language}>
          <Button
            kind="quiet"
            size="compact"
            icon={Languages}
            label={LANGUAGE_NAMES[otherLanguage]}
            onPress={() => switchLanguage(otherLanguage)}
          />
        </View>
      </Line>
      <Stack gap="xl" style={styles.middle}>
        <Stack gap="none">
          <Text kind="display" role="heading">
            {t('signIn.greeting')}
          </Text>
          <Text kind="display" ink="accent" style={styles.blessing}>
            {t('signIn.blessing')}
          </Text>
        </Stack>
        <Stack gap="lg" style={styles.card}>
          <SoftGlow size={240} color={NIGHT.glows[0]} strength={0.25} place={{ top: -120, right: -100 }} />
          <TextField
            label={t('signIn.identifier')}
            kind="code"
            icon={UserRound}
            autoComplete="username"
            {...form.field('identifier')}
          />
          <TextField
            label={t('signIn.password')}
            kind="password"
            icon={Lock}
            autoComplete="current-password"
            onSubmitEditing={form.submit}
            {...form.field('password')}
          />
          <ProblemNotice problem={form.problem ?? ended} />
          <Stack gap="xs">
            <Button
              round
              label={isCutOff ? t('common:retry') : t('signIn.enter')}
              busy={form.saving}
              onPress={form.submit}
            />
            <Button kind="quiet" size="compact" label={t('reset.title')} onPress={() => setResetting(true)} />
          </Stack>
        </Stack>
      </Stack>
      <Text kind="small" ink="muted" center>
        {t('signIn.issued')}
      </Text>
      {isResetting && <ResetSheet identifier={form.values.identifier} onClose={() => setResetting(false)} />}
    </ScrollView>
  );
}

const useStyles = themed((palette) => ({
  page: { backgroundColor: palette.soft },
  content: { flexGrow: 1, width: '100%', maxWidth: 460, alignSelf: 'center', paddingHorizontal: 20, gap: SPACE.xl },
  language: { backgroundColor: palette.card, borderRadius: CORNER.pill },
  middle: { flexGrow: 1, justifyContent: 'center' },
  blessing: { fontFamily: SERIF, fontStyle: 'italic', fontWeight: '400' },
  card: {
    padding: 20,
    borderRadius: CORNER.sheet,
    backgroundColor: palette.card,
    boxShadow: LIFT.card,
    overflow: 'hidden',
  },
}));
