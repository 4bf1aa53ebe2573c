import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTheme, type Theme } from '../components/theme/theme';
import { AlignScreen } from '../screens/align/AlignScreen';
import { AlignmentScreen } from '../screens/alignment/AlignmentScreen';
import { BatchScreen } from '../screens/batch/BatchScreen';
import { CloneCheckScreen } from '../screens/cloneCheck/CloneCheckScreen';
import { NewCloneCheckScreen } from '../screens/cloneCheck/NewCloneCheckScreen';
import { ReadStackScreen } from '../screens/cloneCheck/ReadStackScreen';
import { ConsensusRecordScreen } from '../screens/consensus/ConsensusRecordScreen';
import { PairsScreen } from '../screens/pairs/PairsScreen';
import { ReferenceScreen } from '../screens/references/ReferenceScreen';
import { ReferencesScreen } from '../screens/references/ReferencesScreen';
import { LicencesScreen } from '../screens/settings/LicencesScreen';
import { TraceScreen } from '../screens/trace/TraceScreen';
import type { StackParams } from '../screens/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function buildNavigationTheme({ isDark, colors }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      {/* From iOS 26 a swipe anywhere goes back by default, which would compete with panning. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Align" component={AlignScreen} />
        <Stack.Screen name="Alignment" component={AlignmentScreen} />
        <Stack.Screen name="Batch" component={BatchScreen} />
        <Stack.Screen name="CloneCheck" component={CloneCheckScreen} />
        <Stack.Screen name="NewCloneCheck" component={NewCloneCheckScreen} />
        <Stack.Screen name="ReadStack" component={ReadStackScreen} />
        <Stack.Screen name="ConsensusRecord" component={ConsensusRecordScreen} />
        <Stack.Screen name="Pairs" component={PairsScreen} />
        <Stack.Screen name="Reference" component={ReferenceScreen} />
        <Stack.Screen name="References" component={ReferencesScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="Trace" component={TraceScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
