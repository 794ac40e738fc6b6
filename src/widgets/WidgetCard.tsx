import { radius, spacing } from '../theme/metrics';
import type { WidgetLayout } from './widgetLayout';
import { WidgetLink, type WidgetLinkProps } from './WidgetLink';

/** The root of a widget. */
export function WidgetCard({ layout, style, ...linkProps }: WidgetLinkProps & { layout: WidgetLayout }) {
  return (
    <WidgetLink
      {...linkProps}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: spacing.sm * layout.scale,
        borderRadius: radius.md,
        backgroundColor: layout.colors.background,
        ...style,
      }}
    />
  );
}
