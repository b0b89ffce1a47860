import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import Icon from '../components/Icon';
import Text from '../components/Text';
import { colors, radii, spacing } from '../constants/theme';

const MAX_BADGE_COUNT = 99;

const tabIcons = {
  Report: 'scan',
  MyIssues: 'document-text',
  Tasks: 'clipboard',
  Inbox: 'file-tray',
  AllIssues: 'albums',
  Setup: 'settings',
  Profile: 'person-circle',
};

export default function TabBarItem({ routeName, isSelected, badgeCount = 0, onPress }) {
  const { t } = useTranslation();
  const label = t(`common:tabs.${routeName}`);
  const color = isSelected ? colors.primary : colors.meta;

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('common:tabWithBadge', { label, badgeCount }) : label}
      onPress={onPress}
      style={({ pressed }) => [styles.item, pressed && styles.pressed]}
    >
      <Icon
        name={isSelected ? tabIcons[routeName] : `${tabIcons[routeName]}-outline`}
        size={25}
        color={color}
      />
      <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color={colors.white} maxFontSizeMultiplier={1.3}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 11, paddingBottom: spacing.sm },
  pressed: { opacity: 0.6 },
  badge: {
    position: 'absolute',
    top: 6,
    left: '50%',
    minWidth: 24,
    alignItems: 'center',
    marginLeft: spacing.xs,
    paddingHorizontal: 5,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
