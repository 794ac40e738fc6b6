import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHALK_BORDER } from '../../assets/artwork/chalk';
import { LAMP } from '../../assets/artwork/lamp';
import { TORAN } from '../../assets/artwork/toran';
import { VASE } from '../../assets/artwork/vase';
import type { GreetingCard } from '../../features/wishes/greetingCards';
import { DRAWING_COLORS } from '../../theme/drawingColors';
import { HERO_GRADIENTS } from '../../theme/gradients';
import { ColorSchemeContext } from '../../theme/useTheme';
import { AppText, type AppTextProps } from '../atoms/AppText';
import { Artwork } from '../atoms/Artwork';
import { GradientFill } from '../atoms/GradientFill';

/** The font sizes in this file are those of a card that is this wide. */
const DESIGN_SIZE = 320;
const NAME_SIZES = { min: 14, max: 44 };
/** A name's font size, times the length of its longest word, up to which that word fits a line. */
const NAME_LINE_CAPACITY = 420;
/** A name's font size, times the square root of its length, up to which its lines fit the card. */
const NAME_AREA_CAPACITY = 122;
const LINE_HEIGHT_RATIO = 1.35;

function computeNameSize(name: string): number {
  const longestWordLength = Math.max(...name.split(' ').map(word => word.length));
  const fittingSize = Math.min(
    NAME_LINE_CAPACITY / longestWordLength,
    NAME_AREA_CAPACITY / Math.sqrt(name.length),
  );
  return Math.max(NAME_SIZES.min, Math.min(NAME_SIZES.max, fittingSize));
}

function CardText({ fontSize, ...textProps }: AppTextProps & { fontSize: number }) {
  return (
    <AppText
      {...textProps}
      isCentered
      allowFontScaling={false}
      size={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
      style={styles.text}
    />
  );
}

type Props = { card: GreetingCard; size: number; ref: Ref<View> };

/** The square image that is shared. Neither the theme nor the system text size changes it. */
export function GreetingCardView({
  card: { mood, name, greeting, parsiDateText, dateText },
  size,
  ref,
}: Props) {
  const gradient = HERO_GRADIENTS[mood === 'solemn' ? 'aiwisruthrem' : 'uzirin'];
  const scale = size / DESIGN_SIZE;
  return (
    <ColorSchemeContext value="light">
      <View
        ref={ref}
        accessible
        collapsable={false}
        style={{ width: size, height: size, backgroundColor: gradient[1] }}
      >
        <GradientFill colors={gradient} />
        <View style={styles.frame} />
        {mood === 'joyful' && <Artwork drawing={TORAN} style={styles.toran} />}
        <View style={styles.content}>
          {mood === 'solemn' && <Artwork drawing={VASE} style={styles.vase} />}
          {mood === 'ordinary' && <Artwork drawing={LAMP} style={styles.lamp} />}
          <View style={styles.text}>
            {name !== '' && (
              <CardText variant="title" color="accentFill" fontSize={computeNameSize(name) * scale}>
                {name}
              </CardText>
            )}
            <CardText variant="heading" color="onBrandFill" fontSize={17 * scale}>
              {greeting}
            </CardText>
          </View>
          {mood === 'joyful' && <Artwork drawing={CHALK_BORDER} style={styles.chalk} />}
          <View style={styles.text}>
            <CardText variant="secondaryStrong" color="accentFill" fontSize={13 * scale}>
              {parsiDateText}
            </CardText>
            <CardText variant="secondary" color="onBrandFill" fontSize={12 * scale}>
              {dateText}
            </CardText>
          </View>
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: '3%',
    borderWidth: 1,
    borderRadius: 14,
    borderColor: DRAWING_COLORS.gold,
    opacity: 0.55,
  },
  toran: { width: '100%', marginBottom: '-6%' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly', padding: '5%' },
  vase: { width: '34%' },
  lamp: { width: '45%' },
  chalk: { width: '84%' },
  text: { alignSelf: 'stretch' },
});
