import { termOf, type WeightedAssessment } from '@rehal/domain';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, dotted, FilterChips, ItemCard, ListPage, TermStepper } from '../../components';
import { useSchool } from '../../context/school';
import { useSession } from '../../context/session';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useTaughtClasses } from '../../services/grades/courses';
import { useCourseAssessments } from '../../services/grades/grades';
import { useClassLessons } from '../../services/school/directory';
import { derive } from '../../utils/loadable';
import { AssessmentSheet } from './AssessmentSheet';

export function GradebookPage() {
  const { t, show } = useWords('grades');
  const navigation = useNavigator();
  const [term, setTerm] = useState(termOf(useSchool()));
  const [chosenClass, setChosenClass] = useState<string>();
  const [chosenSubject, setChosenSubject] = useState<string>();
  const [isAdding, setAdding] = useState(false);
  const classes = useTaughtClasses(term);
  const all = classes.data ?? [];
  const room = all.find(({ id }) => id === chosenClass) ?? all[0];
  // A subject that has left the school's list keeps its grades.
  const timetabled = useClassLessons(useSession().role === 'staff' ? room?.id : null).data ?? [];
  const subjects = [...new Set([...(room?.subjects ?? []), ...timetabled.map((lesson) => lesson.subject)])];
  const subject = subjects.find((each) => each === chosenSubject) ?? subjects[0];
  const course = room && subject ? { class_id: room.id, subject } : null;
  const assessments = useCourseAssessments(course, term);
  const open = ({ id, class_id }: WeightedAssessment) => navigation.navigate('ScoreGrid', { id, classId: class_id });

  return (
    <>
      <ListPage
        title={t('book')}
        above={<TermStepper value={term} onChange={setTerm} />}
        toolbar={
          room && (
            <>
              <FilterChips
                label={t('common:class')}
                choices={all.map(({ id, name }) => ({ value: id, label: name }))}
                value={room.id}
                onChange={setChosenClass}
              />
              <FilterChips
                label={t('common:subject')}
                choices={subjects.map((value) => ({ value, label: value }))}
                value={subject}
                onChange={setChosenSubject}
              />
            </>
          )
        }
        read={course ? assessments : derive(classes, () => [])}
        empty={{
          icon: GraduationCap,
          title: t(course ? 'noAssessments' : 'noCourses'),
          hint: t(course ? 'noAssessmentsHint' : 'noCoursesHint'),
        }}
        row={(assessment) => (
          <ItemCard
            title={assessment.name}
            facts={dotted(t('weighs', { weight: show.number(assessment.weight) }), show.day(assessment.set_on))}
            status={
              assessment.scored_count > 0
                ? { label: t('scored', { count: assessment.scored_count }), tone: 'good' }
                : { label: t('unscored'), tone: 'waiting' }
            }
            onPress={() => open(assessment)}
          />
        )}
        footer={course && <Button icon={Plus} label={t('add')} needsNetwork onPress={() => setAdding(true)} />}
      />
      {isAdding && course && room && (
        <AssessmentSheet
          course={{ ...course, ...term, class_name: room.name }}
          onSaved={open}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
