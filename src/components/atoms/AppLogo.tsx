import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { LAMP_SVG } from '../../assets/lampArtwork';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const SIZE = 104;

export function AppLogo() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.logo, { backgroundColor: colors.brandFill }]}>
      <SvgXml xml={LAMP_SVG} width={SIZE} height={SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.lg },
});
