import LegalDocument from '../../components/account/LegalDocument';
import Card from '../../components/ui/Card';
import Screen from '../../components/ui/Screen';

/** Serves the Privacy and Terms routes. */
export default function LegalScreen({ route }) {
  return (
    <Screen>
      <Card>
        <LegalDocument name={route.name.toLowerCase()} />
      </Card>
    </Screen>
  );
}
