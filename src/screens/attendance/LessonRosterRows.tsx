import { useIsFocused } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { Blank, DeferredList, RosterLine } from '../../components';
import { useWords } from '../../hooks/useWords';
import type { LessonRoster } from '../../services/attendance/roster';

const FIRST_FRAME_ROW_COUNT = 12;

/** A class is small enough to render whole, and a virtualized list would re-render every cell on each tap. */
export function LessonRosterRows({ roster, isLocked }: { roster: LessonRoster; isLocked: boolean }) {
  const { t } = useWords('attendance');
  const { sheet, setMark } = roster;
  const rows = roster.lines.data ?? [];
  // A preloaded roster holds only its first screenful, so that showing it lays out no more.
  const renderedRows = useIsFocused() ? rows : rows.slice(0, FIRST_FRAME_ROW_COUNT);

  if (rows.length === 0) return <Blank icon={Users} title={t('roster.empty')} hint={t('roster.emptyHint')} />;
  return (
    <View>
      <DeferredList initialCount={FIRST_FRAME_ROW_COUNT}>
        {renderedRows.map(({ id, name, mark, earlier, isUnsent }) => {
          // On a saved or locked roster, an unsent mark is otherwise indistinguishable from a saved one.
          const needsUnsentNote = sheet ? sheet.marks[id] !== mark : isLocked && isUnsent;
          const note = needsUnsentNote
            ? t('roster.unsent')
            : earlier && t('roster.earlier', { mark: t(`common:marks.${earlier}`) });
          return <RosterLine key={id} id={id} name={name} note={note} mark={mark} onMark={setMark} locked={isLocked} />;
        })}
      </DeferredList>
    </View>
  );
}
