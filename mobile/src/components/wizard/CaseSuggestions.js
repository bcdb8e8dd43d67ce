import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useAdvocateTaskSearch } from '../../hooks/advocate/useAdvocateTaskSearch';
import Icon from '../ui/Icon';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;
const SEARCH_OPTIONS = { pageSize: 10 };

function isSameCase(first, second) {
  return first.caseNumber === second.caseNumber && first.caseTitle === second.caseTitle;
}

/** Offers the advocate's earlier cases that match `text`. `onSelect` receives the latest task. */
export default function CaseSuggestions({ text, draftId, onSelect }) {
  const { t } = useTranslation('wizard');
  // This step stays mounted under the later ones, where its search would read each change of the draft.
  const isFocused = useIsFocused();
  const searchText = isFocused && text.trim().length >= MIN_QUERY_LENGTH ? text : '';
  const tasks = useAdvocateTaskSearch(searchText, SEARCH_OPTIONS)
    .items.filter(({ id }) => id !== draftId)
    .filter(
      (task, index, matches) => matches.findIndex((other) => isSameCase(task, other)) === index,
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  if (searchText === '' || tasks.length === 0) return null;

  return (
    <Stack gap="xs" role="group" aria-label={t('case.suggestions')} aria-live="polite">
      <Text variant="caption" color="textSecondary">
        {t('case.suggestions')}
      </Text>
      {tasks.map((task) => (
        <Touchable key={task.id} onPress={() => onSelect(task)} style={styles.suggestion}>
          <Icon name="time-outline" />
          <Stack gap="none" fill>
            <Text variant="strong" color="action" numberOfLines={2}>
              {task.caseTitle}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${task.caseNumber} · ${t(`terms:court.${task.court}`)}`}
            </Text>
          </Stack>
        </Touchable>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
});
