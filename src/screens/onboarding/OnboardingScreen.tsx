import { StackScreen } from '../shared/StackScreen';

export function OnboardingScreen() {
  return <StackScreen title="Onboarding">{null}</StackScreen>;
}
