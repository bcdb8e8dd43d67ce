import AuditCard from '../../components/operator/audit/AuditCard';
import Columns from '../../components/operator/Columns';
import ErasureCard from '../../components/operator/people/ErasureCard';
import PersonDetailsCard from '../../components/operator/people/PersonDetailsCard';
import PersonTasksCard from '../../components/operator/people/PersonTasksCard';
import SuspensionButton from '../../components/operator/people/SuspensionButton';
import DataState from '../../components/ui/DataState';
import Screen from '../../components/ui/Screen';
import { usePerson } from '../../hooks/operator/usePerson';

function renderPerson(person) {
  const accountColumn = (
    <>
      <PersonDetailsCard person={person} />
      {person.deletionRequestedAt && <ErasureCard person={person} />}
      <SuspensionButton person={person} />
    </>
  );
  const historyColumn = (
    <>
      {['advocate', 'runner'].includes(person.role) && <PersonTasksCard person={person} />}
      <AuditCard subject={{ userId: person.id }} />
    </>
  );
  return <Columns left={accountColumn} right={historyColumn} />;
}

export default function PersonScreen({ route }) {
  const query = usePerson(route.params.userId);
  return (
    <Screen cachedAt={query.cachedAt}>
      <DataState query={query} skeletonShape="cards">
        {renderPerson}
      </DataState>
    </Screen>
  );
}
