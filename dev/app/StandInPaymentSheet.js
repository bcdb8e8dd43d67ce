import { formatRupees } from '@dasti/domain/money';
import Banner from '@dasti/mobile/src/components/ui/Banner';
import Button from '@dasti/mobile/src/components/ui/Button';
import HeroCard from '@dasti/mobile/src/components/ui/HeroCard';
import Sheet from '@dasti/mobile/src/components/ui/Sheet';
import { useState } from 'react';
import { getUrls } from '../addresses';
import { callStandIn } from '../stand-ins/devPage/callStandIn';
import { stackAddress } from './stackAddress';

const CHOICES = [
  { outcome: 'paid', title: 'Approve payment', icon: 'checkmark-circle', variant: 'primary' },
  { outcome: 'failed', title: 'Decline payment', icon: 'close-circle', variant: 'dangerSoft' },
  { outcome: 'unknown', title: 'Leave unanswered', icon: 'time', variant: 'secondary' },
];

/** Plays the payer and the bank of the stand-in gateway. */
export default function StandInPaymentSheet({ payment, onResult }) {
  const [pendingOutcome, setPendingOutcome] = useState(null);

  async function completePayment(outcome) {
    if (pendingOutcome) return;
    setPendingOutcome(outcome);
    const { devPage } = getUrls(stackAddress);
    await callStandIn(devPage, 'gateway/completePayment', payment.gatewayRef, outcome).then(
      () => onResult(outcome),
      () => onResult('unknown'),
    );
  }

  return (
    <Sheet
      visible
      title="Test payment"
      onClose={() => completePayment('failed')}
      footer={CHOICES.map(({ outcome, ...buttonProps }) => (
        <Button
          key={outcome}
          {...buttonProps}
          loading={pendingOutcome === outcome}
          onPress={() => completePayment(outcome)}
        />
      ))}
    >
      <HeroCard
        label="Pay Dasti"
        title={formatRupees(payment.amountPaise, { alwaysShowPaise: true })}
        titleVariant="display"
        icon="card"
      />
      <Banner tone="info" message="No money moves. Choose how the bank answers." />
    </Sheet>
  );
}
