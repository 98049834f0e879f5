export const ONBOARDING_STEPS = ['place', 'method', 'mosque'] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export interface StepProps {
  onBack(): void;
  onNext(): void;
}
