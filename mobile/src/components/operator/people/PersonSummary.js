import { useTranslation } from 'react-i18next';

import { describeVerification } from '../../account/verificationStates';
import Avatar from '../../ui/Avatar';
import Chip from '../../ui/Chip';
import Row from '../../ui/Row';
import Stack from '../../ui/Stack';
import Text from '../../ui/Text';

export default function PersonSummary({ person }) {
  const { t } = useTranslation('operator');
  const { fullName, email, role, state, verificationState, deletionRequestedAt } = person;
  return (
    <Row align="flex-start">
      <Avatar name={fullName} />
      <Stack gap="xs" fill>
        <Stack gap="none">
          <Text variant="strong">{fullName ?? t('people.unnamed')}</Text>
          {email && (
            <Text variant="caption" color="textSecondary">
              {email}
            </Text>
          )}
        </Stack>
        <Row gap="xs" wrap>
          {role && <Chip tone="brand" label={t(`role.${role}`)} />}
          {state !== 'active' && <Chip tone="danger" label={t(`accountState.${state}`)} />}
          {state === 'active' && verificationState && (
            <Chip
              tone={describeVerification(person).tone}
              label={t(`verificationState.${verificationState}`)}
            />
          )}
          {deletionRequestedAt && <Chip tone="warning" label={t('erasure.requested')} />}
        </Row>
      </Stack>
    </Row>
  );
}
