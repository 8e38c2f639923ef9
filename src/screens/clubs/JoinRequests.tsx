import type { ClubRequest } from '@rehal/domain';
import { clubsCommands } from '@rehal/domain/clubs/commands';
import { useState } from 'react';
import { Button, dotted, FormSheet, Group, ItemCard, Line, TextField, toast } from '../../components';
import { useSavingForm } from '../../hooks/useSavingForm';
import { useWords } from '../../hooks/useWords';
import { useAnswerClubRequest } from '../../services/clubs/members';

function DeclineSheet({ request, onClose }: { request: ClubRequest; onClose: () => void }) {
  const { t } = useWords('clubs');
  const form = useSavingForm({
    schema: clubsCommands.answerClubRequest.input,
    initial: { club_id: request.club_id, student_id: request.student_id, accept: false, reason: '' },
    save: useAnswerClubRequest().run,
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t('requests.declineTitle')}
      subtitle={request.student_name}
      form={form}
      submitLabel={t('requests.decline')}
      submitKind="danger"
      onClose={onClose}
    >
      <TextField label={t('requests.reason')} hint={t('requests.reasonHint')} {...form.field('reason')} />
    </FormSheet>
  );
}

function JoinRequestCard({ request }: { request: ClubRequest }) {
  const { t, show } = useWords('clubs');
  const answer = useAnswerClubRequest();
  const [isDeclining, setDeclining] = useState(false);
  const { club_id, student_id, student_name: name } = request;
  async function accept() {
    await answer.run({ club_id, student_id, accept: true, reason: '' });
    toast(t('requests.accepted', { name }));
  }
  return (
    <ItemCard title={name} facts={dotted(request.class_name, show.instant(request.asked_at))}>
      <Line role="group" aria-label={name}>
        <Button
          kind="danger"
          size="share"
          label={t('requests.decline')}
          needsNetwork
          onPress={() => setDeclining(true)}
        />
        <Button size="share" label={t('requests.accept')} busy={answer.busy} needsNetwork onPress={accept} />
      </Line>
      {isDeclining && <DeclineSheet request={request} onClose={() => setDeclining(false)} />}
    </ItemCard>
  );
}

export function JoinRequests({ requests }: { requests: ClubRequest[] }) {
  const { t } = useWords('clubs');
  return (
    <Group label={t('requests.title')}>
      {requests.map((request) => (
        <JoinRequestCard key={request.id} request={request} />
      ))}
    </Group>
  );
}
