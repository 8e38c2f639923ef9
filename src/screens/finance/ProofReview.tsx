import { debtOf, Problem, type PaymentProof } from '@rehal/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, dotted, FormPage, Line, Loaded, Notice, showFailure, Stack, Text, toast } from '../../components';
import { useWords } from '../../hooks/useWords';
import { useNavigator } from '../../navigation/types';
import { useApproveProof, useRejectProof } from '../../services/finance/payments';
import { useIsDesktop } from '../../theme';
import { StoredPicture } from '../files/StoredPicture';
import { BillTicks } from './BillTicks';
import { AmountAndDate, SplitFields } from './BookingFields';
import { studentNamesOf } from './PaymentCard';
import { ReasonSheet } from './ReasonSheet';
import { useBookingForm } from './useBookingForm';
import { useUntickedBills } from './useUntickedBills';

const USUAL_REASONS = ['blurred', 'missing', 'used'] as const;

/** The refetch replaces this form with the other clerk's result, so the form's own error notice would vanish. */
function reportReviewConflict(error: unknown): never {
  if (error instanceof Problem && error.reason === 'proof-reviewed') showFailure(error);
  throw error;
}

export function ProofReview({ proof, onReviewed }: { proof: PaymentProof; onReviewed: () => void }) {
  const { t, show } = useWords('finance');
  const navigation = useNavigator();
  const isDesktop = useIsDesktop();
  const approve = useApproveProof();
  const reject = useRejectProof();
  const [isRejecting, setRejecting] = useState(false);
  const { id, amount, transfer_date, image_url, same_image_as } = proof;
  const unticked = useUntickedBills(proof);
  const form = useBookingForm({
    debts: [...proof.allocations, ...unticked.added.map(debtOf)],
    initial: { amount, transfer_date },
    save: (booking) =>
      approve
        .run({ ...booking, id, added_bill_ids: unticked.added.map((bill) => bill.id) })
        .catch(reportReviewConflict),
    onBooked: onReviewed,
  });

  const split = (
    <>
      <SplitFields form={form} />
      {!unticked.read && form.split.excess > 0 && (
        <Button kind="soft" label={t('review.spendExcess')} onPress={unticked.reveal} />
      )}
      {unticked.read && (
        <Loaded read={unticked.read} small>
          {(bills) => (
            <BillTicks
              label={t('review.otherBills')}
              hint={bills.length === 0 ? t('list.noOpen') : undefined}
              bills={bills}
              ticked={unticked.added}
              onChange={(added) => {
                unticked.setAdded(added);
                form.set('shares', []);
              }}
            />
          )}
        </Loaded>
      )}
    </>
  );

  return (
    <FormPage
      title={t('review.title')}
      subtitle={dotted(proof.uploader_name, show.instant(proof.created_at))}
      wide
      form={form}
      submitLabel={t('review.approve')}
      actions={
        <Button
          kind="danger"
          size="compact"
          label={t('review.reject')}
          needsNetwork
          onPress={() => setRejecting(true)}
        />
      }
    >
      {same_image_as !== null && (
        <Notice
          tone="bad"
          text={t('review.sameImage')}
          action={{ label: t('review.seeEarlier'), onPress: () => navigation.push('Payment', { id: same_image_as }) }}
        />
      )}
      <Line gap={isDesktop ? 'xl' : 'md'} style={styles.sideBySide}>
        {image_url !== null && (
          <StoredPicture
            path={image_url}
            label={t('proof.image')}
            fit="contain"
            style={[styles.picture, isDesktop && styles.tall]}
          />
        )}
        <Stack grow>
          <Text kind="small" ink="muted">
            {t('review.claimed', { amount: show.rupiah(amount), bank: proof.sender_bank })}
          </Text>
          <AmountAndDate form={form} />
          {isDesktop && split}
        </Stack>
      </Line>
      {!isDesktop && split}
      {isRejecting && (
        <ReasonSheet
          title={t('review.rejectTitle')}
          subtitle={dotted(studentNamesOf(proof), show.rupiah(amount))}
          suggestions={USUAL_REASONS.map((key) => t(`review.usualReasons.${key}`))}
          save={(reason) => reject.run({ id, reason }).catch(reportReviewConflict)}
          onClose={() => setRejecting(false)}
          onSaved={() => {
            toast(t('review.rejected'));
            onReviewed();
          }}
        />
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  sideBySide: { alignItems: 'flex-start' },
  picture: { width: '42%', height: 260 },
  tall: { height: 560 },
});
