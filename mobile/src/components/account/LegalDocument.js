import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dasti/domain/durations';
import {
  ABANDONED_DATA_TTL_MS,
  AUTO_CONFIRM_DELAY_MS,
  CANCELLATION_WINDOW_MS,
} from '@dasti/domain/limits';
import { useTranslation } from 'react-i18next';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import SupportRow from './SupportRow';

const SECTIONS = {
  privacy: ['collected', 'purpose', 'readers', 'device', 'retention', 'deletion'],
  terms: ['service', 'accounts', 'fees', 'cancellation', 'runners', 'problems'],
};

const LIMITS = {
  cancellationMinutes: CANCELLATION_WINDOW_MS / MINUTE_MS,
  confirmationHours: AUTO_CONFIRM_DELAY_MS / HOUR_MS,
  draftDays: ABANDONED_DATA_TTL_MS / DAY_MS,
};

/** `name` is 'privacy' or 'terms'. */
export default function LegalDocument({ name }) {
  const { t } = useTranslation('legal');

  return (
    <Stack gap="xl">
      {SECTIONS[name].map((section) => (
        <Stack key={section} gap="xs">
          <Text variant="heading" role="heading" aria-level={2}>
            {t(`sections.${section}.title`)}
          </Text>
          <Text color="textSecondary">{t(`sections.${section}.body`, LIMITS)}</Text>
        </Stack>
      ))}
      <SupportRow />
    </Stack>
  );
}
