import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOwedRunners } from '../../../hooks/operator/useOwedRunners';
import DataList from '../../ui/DataList';
import CommandSheet from '../../ui/CommandSheet';
import OwedRunnerCard from './OwedRunnerCard';
import Payee from './Payee';

export default function OwedRunnerList({ empty, onStarted }) {
  const { t } = useTranslation('operator');
  const runners = useOwedRunners();
  const [selectedRunner, setSelectedRunner] = useState(null);
  return (
    <>
      <DataList
        list={runners}
        skeletonShape="cards"
        empty={empty}
        renderItem={({ item }) => <OwedRunnerCard runner={item} onStart={setSelectedRunner} />}
      />
      {selectedRunner && (
        <CommandSheet
          commandName="payouts.startPayout"
          input={{ runnerId: selectedRunner.runnerId }}
          title={t('payouts.start')}
          message={t('payouts.startMessage')}
          confirmTitle={t('payouts.reserve', { amountPaise: selectedRunner.payablePaise })}
          onClose={() => setSelectedRunner(null)}
          onSuccess={onStarted}
        >
          <Payee payee={selectedRunner} amountPaise={selectedRunner.payablePaise} />
        </CommandSheet>
      )}
    </>
  );
}
