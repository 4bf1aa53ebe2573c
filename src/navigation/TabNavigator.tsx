import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Library from 'lucide-react-native/icons/library';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Toolbar } from '../components/Toolbar';
import { ConsensusScreen } from '../screens/consensus/ConsensusScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { LogScreen } from '../screens/log/LogScreen';
import type { TabParams } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const Tab = createBottomTabNavigator<TabParams>();

const ICON_BY_TAB = { Library, Consensus: GitMerge, Log: ScrollText, Settings };

function renderTabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const { tabBarStyle } = descriptors[state.routes[state.index].key].options;
  if (StyleSheet.flatten(tabBarStyle as ViewStyle | undefined)?.display === 'none') return null;

  const items = state.routes.map((route, index) => ({
    label: route.name,
    icon: ICON_BY_TAB[route.name as keyof TabParams],
    isSelected: index === state.index,
    onPress: () => navigation.navigate(route.name),
  }));
  return <Toolbar role="tablist" items={items} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Consensus" component={ConsensusScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
