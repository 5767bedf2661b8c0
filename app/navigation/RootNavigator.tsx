import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import type { AppState } from '@/store/AppState';

import { AlarmEditorScreen } from '../alarm-editor';
import { CollageScreen } from '../collage';
import { DayDetailScreen } from '../day-detail';
import { FaceEnrolmentScreen } from '../face-enrolment';
import { FrameChooserScreen } from '../frame-chooser';
import { LicensesScreen } from '../licenses';
import { MembershipScreen } from '../membership';
import { OnboardingScreen } from '../onboarding/onboarding';
import { PhotoResultScreen } from '../photo-result';
import { PracticeScreen } from '../practice';
import { PrivacyScreen } from '../privacy';
import { RingingScreen } from '../ringing';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

type Flow = 'ringing' | 'photoResult' | 'onboarding' | 'main';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A native modal would cover dialogs and toasts, so these screens are pushed and only look modal. */
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;
/** From iOS 26 a swipe right anywhere goes back, which would compete with the swipe to the previous page. */
const PAGER_OPTIONS = { fullScreenGestureEnabled: false };

function selectFlow(state: AppState): Flow {
  if (state.ringing) return 'ringing';
  if (state.wakeResult) return 'photoResult';
  return state.settings.onboardingDone ? 'main' : 'onboarding';
}

/** Only the current flow's routes exist, so nothing can navigate away from a ringing alarm. */
export function RootNavigator(): ReactElement {
  const flow = useAppStore(selectFlow);
  const { background } = useColors();

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenListeners={{ blur: () => Keyboard.dismiss() }}
      >
        <Stack.Group screenOptions={{ animation: 'none' }}>
          {flow === 'ringing' && <Stack.Screen name="Ringing" component={RingingScreen} />}
          {flow === 'photoResult' && <Stack.Screen name="PhotoResult" component={PhotoResultScreen} />}
          {flow === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        </Stack.Group>
        {flow === 'main' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
            <Stack.Screen name="FaceEnrolment" component={FaceEnrolmentScreen} />
            <Stack.Screen name="DayDetail" component={DayDetailScreen} options={PAGER_OPTIONS} />
            <Stack.Screen name="Collage" component={CollageScreen} />
            <Stack.Screen name="FrameChooser" component={FrameChooserScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen name="AlarmEditor" component={AlarmEditorScreen} options={MODAL_OPTIONS} />
            <Stack.Screen name="Practice" component={PracticeScreen} options={MODAL_OPTIONS} />
          </>
        )}
        {(flow === 'main' || flow === 'photoResult') && (
          <Stack.Screen
            name="Membership"
            navigationKey={flow}
            component={MembershipScreen}
            options={MODAL_OPTIONS}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
