import { useNavigation } from '@react-navigation/native';

import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import Stack from '../../ui/Stack';
import Touchable from '../../ui/Touchable';
import PersonSummary from './PersonSummary';

export default function PersonRow({ person }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Person', { userId: person.id })}>
      <Row>
        <Stack fill>
          <PersonSummary person={person} />
        </Stack>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Touchable>
  );
}
