import type { Student } from '@rehal/domain';
import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet } from 'react-native';
import { dotted, ItemCard, Line, Monogram, RoundButton, Stack, Text } from '../../components';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useClassroomOf } from '../../services/records/entries';
import { CORNER } from '../../theme';
import { StoredPicture } from '../files/StoredPicture';

const PORTRAIT_SIDE = 64;

export function RecordProfile({ student }: { student: Student }) {
  const { t, show } = useWords('records');
  const { account, role } = useSession();
  const navigation = useNavigator();
  const room = useClassroomOf(student).data;
  const { id, name, photo_url, gender, birth_place, birth_date } = student;
  const mayChangePhoto = role === 'staff' || (role === 'teacher' && room?.homeroom_teacher_id === account.id);
  const facts = [
    ['NIS', student.nis],
    ['NISN', student.nisn],
    [t('gender'), gender && t(`genders.${gender}`)],
    [t('homeroom'), room?.homeroom_teacher_name],
    [t('born'), [birth_place, birth_date && show.day(birth_date)].filter(Boolean).join(', ')],
    [t('address'), student.address],
  ];
  return (
    <ItemCard
      leading={
        photo_url ? (
          <StoredPicture path={photo_url} label={t('photo')} style={styles.portrait} />
        ) : (
          <Monogram name={name} size={PORTRAIT_SIDE} />
        )
      }
      title={name}
      facts={dotted(`${t('common:class')} ${student.class_name}`, !student.active && t('left'))}
      trailing={
        mayChangePhoto && (
          <RoundButton
            icon={Camera}
            label={t('changePhoto')}
            needsNetwork
            onPress={() => navigation.navigate('StudentPortrait', { id })}
          />
        )
      }
    >
      <Line wrap gap="md" style={styles.facts}>
        {facts.map(([label, value]) => (
          <Stack key={label} gap="none" style={styles.fact}>
            <Text kind="small" ink="muted">
              {label}
            </Text>
            <Text kind="label">{value || '–'}</Text>
          </Stack>
        ))}
      </Line>
    </ItemCard>
  );
}

const styles = StyleSheet.create({
  portrait: { width: PORTRAIT_SIDE, height: PORTRAIT_SIDE, borderRadius: CORNER.pill },
  facts: { alignItems: 'flex-start' },
  fact: { flexBasis: '40%', flexGrow: 1 },
});
