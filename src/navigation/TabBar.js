import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows } from '../constants/theme';
import { useBottomBarLayout } from '../hooks/useBottomBar';
import TabBarItem from './TabBarItem';

export default function TabBar({ state, descriptors, navigation, insets }) {
  const handleLayout = useBottomBarLayout();

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      onLayout={handleLayout}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          routeName={route.name}
          isSelected={index === state.index}
          badgeCount={descriptors[route.key].options.tabBarBadge}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginTop: -radii.sheet,
    paddingHorizontal: 8,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
});
