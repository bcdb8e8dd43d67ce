import { useTranslation } from 'react-i18next';

import { useOpenFile } from '../../hooks/files/useOpenFile';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ErrorBanner from '../ui/ErrorBanner';
import MonthSwitcher from '../ui/MonthSwitcher';

export default function StatementCard({ month, currentMonth, onChangeMonth }) {
  const { t } = useTranslation('earnings');
  const statement = useOpenFile('paperwork.getStatementLink');
  // Few phones have an app that opens a CSV, so they share it instead.
  const presentFile = statement.canShare ? statement.share : statement.open;
  return (
    <Card>
      <MonthSwitcher month={month} maxMonth={currentMonth} onChange={onChangeMonth} />
      <ErrorBanner message={statement.errorText} />
      <Button
        title={t('statement')}
        variant="secondary"
        icon="download-outline"
        compact
        loading={statement.isPending}
        disabledReason={statement.disabledReason}
        onPress={() => presentFile({ month })}
      />
    </Card>
  );
}
