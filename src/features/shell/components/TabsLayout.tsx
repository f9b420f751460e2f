import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable } from '@/components/ui';
import { createStylesHook, spacing } from '@/theme';

const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'transactions', label: 'Transactions', icon: FolderOpen },
  { routeName: 'offers', label: 'Offers', icon: FilePenLine },
  { routeName: 'showings', label: 'Showings', icon: KeyRound },
  { routeName: 'office', label: 'Office', icon: LayoutGrid },
];

export function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {TABS.filter(({ routeName }) => state.routeNames.includes(routeName)).map(
        ({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'accent' : 'foregroundMuted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon icon={icon} size={24} color={color} />
              <Text variant="tabLabel" color={color} maxFontSizeMultiplier={1.1} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        },
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.bar },
  // Sized from its label, so that the longest one fits on a narrow phone.
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
}));
