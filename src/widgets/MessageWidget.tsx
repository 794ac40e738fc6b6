import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import { LAMP_SVG } from '../assets/lampArtwork';
import type { WidgetMessage } from '../features/widgets/widgetSnapshot';
import { spacing } from '../theme/metrics';
import { WidgetCard } from './WidgetCard';
import type { WidgetLayout } from './widgetLayout';
import { WidgetText } from './WidgetText';

type Props = WidgetMessage & { layout: WidgetLayout; link: string };

const LAMP_SIZE = 44;

export function MessageWidget({ layout, title, detailText, link }: Props) {
  const { colors, scale } = layout;
  return (
    <WidgetCard
      layout={layout}
      link={link}
      labelParts={[title, detailText]}
      style={{ justifyContent: 'center', alignItems: 'center' }}
    >
      <FlexWidget
        style={{
          padding: spacing.xs * scale,
          marginBottom: spacing.xs * scale,
          borderRadius: spacing.md * scale,
          backgroundColor: colors.brandFill,
        }}
      >
        <SvgWidget svg={LAMP_SVG} style={{ width: LAMP_SIZE * scale, height: LAMP_SIZE * scale }} />
      </FlexWidget>
      <WidgetText layout={layout} text={title} variant="title" color="brand" isCentered />
      <WidgetText layout={layout} text={detailText} variant="detail" color="textSecondary" isCentered />
    </WidgetCard>
  );
}
