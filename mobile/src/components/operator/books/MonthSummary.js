import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import Card from '../../ui/Card';
import Divider from '../../ui/Divider';
import HeroCard from '../../ui/HeroCard';
import InfoRow from '../../ui/InfoRow';
import Text from '../../ui/Text';
import Columns from '../Columns';
import HeroStats from '../../ui/HeroStats';
import DailyChartCard from './DailyChartCard';

/** These sum to `takenPaise`. */
const SHARE_FIGURES = [
  'refundedPaise',
  'heldPaise',
  'owedPaise',
  'paidPaise',
  'gstPaise',
  'marginPaise',
];
const MEMO_FIGURES = ['courtFeePaise', 'surplusPaise'];
const BALANCE_FIGURES = ['heldPaise', 'owedPaise', 'pendingRefundPaise'];
const HERO_FIGURES = ['marginPaise', 'gstPaise'];

function formatAmount(paise) {
  return formatRupees(paise, { alwaysShowPaise: true });
}

export default function MonthSummary({ books: { totals, balances, days } }) {
  const { t } = useTranslation('operator');
  const describeTotal = (name) => ({
    label: t(`books.figure.${name}`),
    value: formatAmount(totals[name]),
  });
  const renderTotal = (name) => <InfoRow key={name} {...describeTotal(name)} />;

  const sharesCard = (
    <Card title={t('books.shares')} role="group" aria-label={t('books.shares')}>
      {SHARE_FIGURES.map(renderTotal)}
      <Divider />
      <InfoRow {...describeTotal('takenPaise')} emphasized />
      {(totals.heldPaise < 0 || totals.owedPaise < 0) && (
        <Text variant="caption" color="textSecondary">
          {t('books.negativeNote')}
        </Text>
      )}
      <Divider />
      <Text variant="label" color="textSecondary">
        {t('books.memo')}
      </Text>
      {MEMO_FIGURES.map(renderTotal)}
    </Card>
  );
  const balancesCard = (
    <Card title={t('books.balances')}>
      {BALANCE_FIGURES.map((name) => (
        <InfoRow
          key={name}
          label={t(`books.figure.${name}`)}
          value={formatAmount(balances[name])}
        />
      ))}
    </Card>
  );

  return (
    <>
      <HeroCard
        label={t('books.figure.takenPaise')}
        title={formatAmount(totals.takenPaise)}
        titleVariant="display"
      >
        <HeroStats stats={HERO_FIGURES.map(describeTotal)} />
      </HeroCard>
      <Columns
        left={sharesCard}
        right={
          <>
            <DailyChartCard days={days} />
            {balancesCard}
          </>
        }
      />
    </>
  );
}
