import { TextWidget, type HexColor } from 'react-native-android-widget';

interface WidgetTextProps {
  text: string;
  fontSize: number;
  color: string;
  isBold?: boolean;
}

/** One truncated line. It ignores the system font scale because the widget's lines have a fixed height. */
export function WidgetText({ text, fontSize, color, isBold }: WidgetTextProps): React.JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize, fontWeight: isBold ? '600' : '400', color: color as HexColor }}
    />
  );
}
