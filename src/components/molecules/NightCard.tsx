import type { ViewProps } from 'react-native';
import { ColorSchemeContext } from '../../theme/useTheme';
import { Card } from '../atoms/Card';

/** A deep card whose content takes the dark colours in either theme. */
export function NightCard(props: ViewProps) {
  return (
    <ColorSchemeContext value="dark">
      <Card {...props} fill="nightCard" />
    </ColorSchemeContext>
  );
}
