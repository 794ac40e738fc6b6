import { AppText } from '../../components/atoms/AppText';
import type { ChoghadiyaQuality } from '../../features/times/choghadiya';
import type { ColorName } from '../../theme/colors';

export const QUALITY_STYLES: Record<ChoghadiyaQuality, { label: string; color: ColorName }> = {
  good: { label: 'Good', color: 'positive' },
  neutral: { label: 'Neutral', color: 'textSecondary' },
  bad: { label: 'Bad', color: 'negative' },
};

export function QualityLabel({
  quality,
  isHighlighted,
}: {
  quality: ChoghadiyaQuality;
  isHighlighted?: boolean;
}) {
  const { label, color } = QUALITY_STYLES[quality];
  return (
    <AppText variant="secondaryStrong" color={isHighlighted ? 'onBrandFill' : color}>
      {label}
    </AppText>
  );
}
