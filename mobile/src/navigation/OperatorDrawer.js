import { LinearGradient } from 'expo-linear-gradient';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OPEN_DISPUTES_QUERY, PENDING_VERIFICATIONS_QUERY } from '../api/queries/operator';
import BrandMark from '../components/ui/BrandMark';
import Divider from '../components/ui/Divider';
import Stack from '../components/ui/Stack';
import Text from '../components/ui/Text';
import { colors, gradients, radii, spacing } from '../constants/theme';
import { useLiveList } from '../hooks/server/useLiveList';
import { useSession } from '../hooks/account/useSession';
import { useInboxBadge } from '../hooks/inbox/useUnreadNotices';
import DrawerItem from './DrawerItem';
import { OPERATOR_SECTIONS } from './operatorRoutes';

const SECTION_NAMES = OPERATOR_SECTIONS.map((section) => section.name);

/** A detail screen belongs to the nearest section under it in the stack. */
function getCurrentSectionName(stackState) {
  const routeNames = stackState.routes.map((route) => route.name);
  return routeNames.findLast((name) => SECTION_NAMES.includes(name)) ?? SECTION_NAMES[0];
}

export default function OperatorDrawer({ stackState, onOpenSection }) {
  const { t } = useTranslation('operator');
  const insets = useSafeAreaInsets();
  const { user } = useSession();
  const verifications = useLiveList(PENDING_VERIFICATIONS_QUERY, { persist: true });
  const disputes = useLiveList(OPEN_DISPUTES_QUERY, { persist: true });
  const badges = {
    ReviewQueue: { count: verifications.items.length, hasMore: verifications.hasMore },
    Disputes: { count: disputes.items.length, hasMore: disputes.hasMore },
    Inbox: useInboxBadge(),
  };

  return (
    <>
      <LinearGradient
        colors={gradients.hero}
        start={[0, 0]}
        end={[1, 1]}
        style={[
          styles.header,
          { marginTop: insets.top + spacing.md, marginLeft: insets.left + spacing.md },
        ]}
      >
        <BrandMark size={44} />
        <Stack gap="none" fill>
          <Text variant="heading" color="onDark">
            {t('desk')}
          </Text>
          <Text variant="caption" color="onDarkMuted" numberOfLines={1}>
            {user.fullName}
          </Text>
        </Stack>
      </LinearGradient>
      <ScrollView
        role="navigation"
        contentContainerStyle={[
          styles.items,
          { paddingBottom: insets.bottom + spacing.md, paddingLeft: insets.left + spacing.md },
        ]}
      >
        {OPERATOR_SECTIONS.map(({ name, titleKey, icon, startsGroup }) => (
          <Fragment key={name}>
            {startsGroup && <Divider style={styles.divider} />}
            <DrawerItem
              label={t(titleKey)}
              icon={icon}
              badge={badges[name]}
              isCurrent={name === getCurrentSectionName(stackState)}
              onPress={() => onOpenSection(name)}
            />
          </Fragment>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.navy,
  },
  items: { gap: 2, padding: spacing.md },
  divider: { margin: spacing.sm },
});
