import { FlexWidget, type HexColor } from 'react-native-android-widget';

export function Dot({ size, color }: { size: number; color: string }): React.JSX.Element {
  return (
    <FlexWidget
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color as HexColor }}
    />
  );
}
