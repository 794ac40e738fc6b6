import type { ScreenProps } from '../../hooks/useAppNavigation';
import { NamedDayDetail } from './NamedDayDetail';

export function RojDetailScreen({ route }: ScreenProps<'RojDetail'>) {
  return <NamedDayDetail day={route.params.day} />;
}
