import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FaceEnrolment } from '@/components/enrolment/FaceEnrolment';
import { IntroStep } from '@/components/onboarding/IntroStep';
import { PermissionStep } from '@/components/onboarding/PermissionStep';
import { PERMISSION_STEPS } from '@/components/onboarding/permissionSteps';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppStore } from '@/hooks/useAppStore';
import { selectIsFaceEnrolled } from '@/store/faceSlice';
import type { Settings } from '@/store/settingsSlice';

const STEP_ORDER: readonly Settings['onboardingStep'][] = [
  'intro',
  ...PERMISSION_STEPS.map(({ kind }) => kind),
  'enrolment',
];

export function OnboardingScreen(): ReactElement {
  const stepName = useAppStore((state) => state.settings.onboardingStep);
  const isFaceEnrolled = useAppStore(selectIsFaceEnrolled);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const stepIndex = STEP_ORDER.indexOf(stepName);

  function openPreviousStep(): void {
    void updateSettings({ onboardingStep: STEP_ORDER[stepIndex - 1] });
  }

  function openNextStep(): void {
    const onboardingStep = STEP_ORDER.at(stepIndex + 1);
    void updateSettings(onboardingStep ? { onboardingStep } : { onboardingDone: true });
  }

  function renderStep(): ReactElement {
    const permissionStep = PERMISSION_STEPS.find(({ kind }) => kind === stepName);
    if (permissionStep)
      return <PermissionStep step={permissionStep} onBack={openPreviousStep} onNext={openNextStep} />;
    if (stepName === 'intro') return <IntroStep onNext={openNextStep} />;
    return (
      <FaceEnrolment
        isInitiallySaved={isFaceEnrolled}
        onBack={openPreviousStep}
        onSkip={openNextStep}
        onComplete={openNextStep}
      />
    );
  }

  useAndroidBack(stepIndex > 0 ? openPreviousStep : null);

  return (
    <Animated.View key={stepName} entering={FadeIn} style={styles.step}>
      {renderStep()}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
});
