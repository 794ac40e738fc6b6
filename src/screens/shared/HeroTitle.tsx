import { AppText, type AppTextProps } from '../../components/atoms/AppText';
import { omitNonspacingMarks } from '../../theme/typography';

/** At title size on a narrow phone, such a word breaks in two and such a name fills the screen. */
const LONG_NAME_PATTERN = /\S{12}|.{36}/;

/** The name of a festival or a Roj in a hero card, at a size that fits. */
export function HeroTitle({ name, ...textProps }: AppTextProps & { name: string }) {
  const isLongName = LONG_NAME_PATTERN.test(omitNonspacingMarks(name));
  return (
    <AppText
      {...textProps}
      variant={isLongName ? 'heading' : 'title'}
      maxFontSizeMultiplier={isLongName ? 1.2 : 1}
    >
      {name}
    </AppText>
  );
}
