import type { ReactNode } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

export type WidgetLinkProps = {
  link: string;
  /** What a screen reader says. The widget is a bitmap, so its text is not read. */
  labelParts: (string | null)[];
  style?: FlexWidgetStyle;
  children: ReactNode;
};

/** An area that opens `link` when it is tapped. */
export function WidgetLink({ link, labelParts, style, children }: WidgetLinkProps) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      style={style}
    >
      {children}
    </FlexWidget>
  );
}
