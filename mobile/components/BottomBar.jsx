import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSite } from '../hooks/useSite';
import { TABS } from '../navigation/tabs';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// iOS has no trait for the roles `tablist` and `tab`; VoiceOver derives tabs from a `tabbar` parent.
const BAR_ROLE_PROPS =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

const BottomBar = () => {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const site = useSite();
  const tabs = TABS.filter(({ requiresSite }) => site || !requiresSite);
  const safeAreaPadding = {
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  // At most one tab is stacked on Home, so Android's back button returns to Home from any tab.
  const openTab = (routeName) => {
    if (routeName === route.name) return;
    if (routeName === 'Home') navigation.popTo('Home');
    else if (route.name === 'Home') navigation.navigate(routeName);
    else navigation.replace(routeName);
  };

  return (
    <View {...BAR_ROLE_PROPS} collapsable={false} style={[styles.bar, safeAreaPadding]}>
      {tabs.map(({ routeName, labelKey, icon }) => {
        const isSelected = routeName === route.name;
        const color = isSelected ? colors.accent : colors.text;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openTab(routeName)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Icon name={icon} color={color} />
            <AppText variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.bottomBar, flexDirection: 'row', justifyContent: 'center' },
  tab: { alignItems: 'center', flexGrow: 1, gap: 2, maxWidth: 180, paddingBottom: spacing.sm },
  indicator: { borderRadius: 1, height: 2, marginBottom: spacing.xs, width: 24 },
  selectedIndicator: { backgroundColor: colors.accent },
});

export default BottomBar;
