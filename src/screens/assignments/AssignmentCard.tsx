import type { ClassAssignment } from '@rehal/domain';
import type { ReactNode } from 'react';
import { Card, dotted, Line, Stack, Text, type Press } from '../../components';
import { useDeadlineText } from './useDeadlineText';

interface Props {
  assignment: ClassAssignment;
  showsClass?: boolean;
  /** Rendered beside the title, so that the subject and the deadline keep the card's full width. */
  status?: ReactNode;
  onPress: Press;
  children?: ReactNode;
}

export function AssignmentCard({ assignment, showsClass, status, onPress, children }: Props) {
  const formatDeadline = useDeadlineText();
  return (
    <Card onPress={onPress}>
      <Stack gap="xs">
        <Line>
          <Text kind="strong" grow>
            {assignment.title}
          </Text>
          {status}
        </Line>
        <Text kind="small">{dotted(showsClass && assignment.class_name, assignment.subject)}</Text>
        <Text kind="small" ink="muted">
          {formatDeadline(assignment)}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
