import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '../../components/atoms/Icon';
import { Row } from '../../components/atoms/Row';
import { useTheme } from '../../theme/useTheme';

/** A flame between two tapered strokes, which marks the start and the end of a text. */
export function Ornament() {
  const { colors } = useTheme();
  return (
    <Row aria-hidden style={styles.ornament}>
      <Svg width={64} height={6} fill={colors.accentFill}>
        <Path d="M0 3 52 1.5V4.5Z" />
        <Circle cx={61} cy={3} r={3} />
      </Svg>
      <Icon icon={Flame} color="accent" />
      <Svg width={64} height={6} fill={colors.accentFill}>
        <Circle cx={3} cy={3} r={3} />
        <Path d="M64 3 12 1.5V4.5Z" />
      </Svg>
    </Row>
  );
}

const styles = StyleSheet.create({ ornament: { justifyContent: 'center' } });
