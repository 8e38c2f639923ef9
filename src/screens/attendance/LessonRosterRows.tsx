import Users from 'lucide-react-native/icons/users';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { Blank, RosterLine } from '../../components';
import { useWords } from '../../hooks/useWords';
import type { LessonRoster } from '../../services/attendance/roster';

const FIRST_FRAME_ROW_COUNT = 12;

/** A class is small enough to render whole, and a virtualized list would re-render every cell on each tap. */
export function LessonRosterRows({ roster, isLocked }: { roster: LessonRoster; isLocked: boolean }) {
  const { t } = useWords('attendance');
  const { sheet, setMark } = roster;
  const rows = roster.lines.data ?? [];
  const renderedRowCount = useDeferredValue(rows.length, FIRST_FRAME_ROW_COUNT);

  if (rows.length === 0) return <Blank icon={Users} title={t('roster.empty')} hint={t('roster.emptyHint')} />;
  return (
    <View>
      {rows.slice(0, renderedRowCount).map(({ id, name, mark, earlier, isUnsent }) => {
        // On a saved or locked roster, an unsent mark is otherwise indistinguishable from a saved one.
        const needsUnsentNote = sheet ? sheet.marks[id] !== mark : isLocked && isUnsent;
        const note = needsUnsentNote
          ? t('roster.unsent')
          : earlier && t('roster.earlier', { mark: t(`common:marks.${earlier}`) });
        return <RosterLine key={id} id={id} name={name} note={note} mark={mark} onMark={setMark} locked={isLocked} />;
      })}
    </View>
  );
}
