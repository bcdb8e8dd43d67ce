import { useState } from 'react';

import { useOwedRunners } from '../../../hooks/operator/useOwedRunners';
import DataList from '../../ui/DataList';
import OwedRunnerCard from './OwedRunnerCard';
import StartPayoutSheet from './StartPayoutSheet';

export default function OwedRunnerList({ empty, onStarted }) {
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
        <StartPayoutSheet
          runner={selectedRunner}
          onRefused={runners.refresh}
          onStarted={onStarted}
          onClose={() => setSelectedRunner(null)}
        />
      )}
    </>
  );
}
