import { AppText } from '../../components/atoms/AppText';
import type { ChoghadiyaQuality } from '../../features/times/choghadiya';
import { useTranslator } from '../../i18n/useTranslator';
import type { ColorName } from '../../theme/colors';

export const QUALITY_COLORS: Record<ChoghadiyaQuality, ColorName> = {
  good: 'positive',
  neutral: 'textSecondary',
  bad: 'negative',
};

export function QualityLabel({
  quality,
  isHighlighted,
}: {
  quality: ChoghadiyaQuality;
  isHighlighted?: boolean;
}) {
  const t = useTranslator();
  return (
    <AppText variant="secondaryStrong" color={isHighlighted ? 'onBrandFill' : QUALITY_COLORS[quality]}>
      {t(`times.qualities.${quality}`)}
    </AppText>
  );
}
