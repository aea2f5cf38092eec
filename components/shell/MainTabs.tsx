import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { MessageKey } from '@/lib/i18n/translator';

import { SyncBanner } from './SyncBanner';

const TABS: readonly { name: string; labelKey: MessageKey; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'index', labelKey: 'shell.homeTab', icon: 'home-variant-outline', selectedIcon: 'home-variant' },
  {
    name: 'calendar',
    labelKey: 'shell.calendarTab',
    icon: 'calendar-month-outline',
    selectedIcon: 'calendar-month',
  },
  { name: 'campaigns', labelKey: 'shell.campaignsTab', icon: 'bullhorn-outline', selectedIcon: 'bullhorn' },
  { name: 'settlements', labelKey: 'shell.settlementsTab', icon: 'wallet-outline', selectedIcon: 'wallet' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();

  function selectTab(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: palette.surface, borderColor: palette.outline, paddingBottom: insets.bottom },
      ]}
    >
      <SyncBanner />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, labelKey, icon, selectedIcon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'primary' : 'mutedText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
              <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function MainTabs(): ReactElement {
  return (
    <Tabs
      backBehavior="firstRoute"
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 3 },
});
