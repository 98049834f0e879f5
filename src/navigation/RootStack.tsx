import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { useRecoilValue } from 'recoil';
import { PortalHost } from '../components/ui/Portal';
import { AudioArchiveScreen } from '../screens/archive/AudioArchiveScreen';
import { ClockScreen } from '../screens/clock/ClockScreen';
import { DonateScreen } from '../screens/donate/DonateScreen';
import { MosqueHubScreen } from '../screens/mosqueHub/MosqueHubScreen';
import { MosqueSearchScreen } from '../screens/mosqueSearch/MosqueSearchScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PlayerScreen } from '../screens/player/PlayerScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TimetableScreen } from '../screens/timetable/TimetableScreen';
import { needsOnboardingSelector } from '../state/selectors';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

function renderScreenLayout({ children }: PropsWithChildren) {
  return <PortalHost>{children}</PortalHost>;
}

// Metro inlines each import at its use, so `getComponent` defers a screen's module until it opens.
export function RootStack() {
  const needsOnboarding = useRecoilValue(needsOnboardingSelector);
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: 'fade',
        autoHideHomeIndicator: true,
      }}
      screenLayout={renderScreenLayout}
    >
      {needsOnboarding ? (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      ) : (
        <>
          <Stack.Screen name="Clock" component={ClockScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Timetable" getComponent={() => TimetableScreen} />
          <Stack.Screen
            name="MosqueSearch"
            getComponent={() => MosqueSearchScreen}
          />
          <Stack.Screen name="MosqueHub" getComponent={() => MosqueHubScreen} />
          <Stack.Screen
            name="AudioArchive"
            getComponent={() => AudioArchiveScreen}
          />
          <Stack.Screen name="Player" getComponent={() => PlayerScreen} />
          <Stack.Screen name="Donate" getComponent={() => DonateScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
