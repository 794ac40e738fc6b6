import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import { useIsMotionReduced } from '../theme/useIsMotionReduced';
import type { RootStackParamList } from '../types/routes';

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

export function useStackScreenOptions() {
  const isMotionReduced = useIsMotionReduced();
  return { headerShown: false, animation: isMotionReduced ? 'none' : 'default' } as const;
}
