import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../components/ui/Icon';
import Touchable from '../components/ui/Touchable';
import { useIsKeyboardVisible } from '../hooks/layout/useIsKeyboardVisible';
import { colors, radii, shadows, sizes, spacing } from '../constants/theme';
import TabBarItem from './TabBarItem';

const CENTER_ACTION_SIZE = 60;

export default function TabBar({ state, navigation, insets, routes, badges, centerAction }) {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;

  const items = routes.map((route, index) => (
    <TabBarItem
      key={route.name}
      label={t(route.labelKey ?? route.titleKey)}
      icon={route.icon}
      badge={badges[route.name]}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(route.name)}
    />
  ));
  const middleIndex = Math.ceil(items.length / 2);

  return (
    <View style={styles.background}>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {centerAction ? (
            <>
              <View style={styles.half}>{items.slice(0, middleIndex)}</View>
              <View style={styles.centerGap} />
              <View style={styles.half}>{items.slice(middleIndex)}</View>
            </>
          ) : (
            items
          )}
        </View>
        {centerAction && (
          <Touchable
            aria-label={centerAction.label}
            onPress={() => centerAction.onPress()}
            style={styles.centerAction}
          >
            <Icon name={centerAction.icon} size={30} color="deepNavy" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: colors.tint },
  bar: {
    alignItems: 'center',
    backgroundColor: colors.navy,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
  },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.contentWidth,
    paddingHorizontal: spacing.xs,
  },
  half: { flex: 1, flexDirection: 'row' },
  centerGap: { width: CENTER_ACTION_SIZE },
  centerAction: {
    position: 'absolute',
    top: -spacing.lg,
    width: CENTER_ACTION_SIZE,
    height: CENTER_ACTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.card,
    ...shadows.raised,
  },
});
