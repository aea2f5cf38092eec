import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import { RADIUS } from '@/lib/theme/metrics';
import type { Palette } from '@/lib/theme/palette';
import type { WidgetRow, WidgetSize, WidgetView } from '@/lib/widget/view';

import { Dot } from './Dot';
import { MonthGrid } from './MonthGrid';
import { WidgetText } from './WidgetText';

export const PADDING = 14;
export const HEADER_HEIGHT = 22;
export const COUNT_HEIGHT = 34;
export const LINE_HEIGHT = 26;

interface LayoutProps {
  view: WidgetView;
  size: WidgetSize;
  palette: Palette;
}

const ROW_STYLE = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' } as const;

function Header({ view, size, palette }: LayoutProps) {
  const isSmall = size === 'small';
  return (
    <FlexWidget style={{ ...ROW_STYLE, height: HEADER_HEIGHT, justifyContent: 'space-between' }}>
      <WidgetText
        text={view.title}
        fontSize={isSmall ? 12 : 14}
        isBold={!isSmall}
        color={isSmall ? palette.mutedText : palette.text}
      />
      <WidgetText text={view.caption} fontSize={12} color={palette.mutedText} />
    </FlexWidget>
  );
}

function TodayCount({ view, palette }: LayoutProps) {
  return (
    <FlexWidget style={{ height: COUNT_HEIGHT, flexDirection: 'row', alignItems: 'center', flexGap: 3 }}>
      <WidgetText text={view.count} fontSize={26} isBold color={palette.text} />
      <WidgetText text={view.countUnit} fontSize={13} isBold color={palette.text} />
    </FlexWidget>
  );
}

function EventRow({ row, fontSize, palette }: { row: WidgetRow; fontSize: number; palette: Palette }) {
  const { dot, foreground } = palette.tones[row.tone];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.url }}
      accessibilityLabel={row.accessibilityLabel}
      style={{ ...ROW_STYLE, height: LINE_HEIGHT, flexGap: 7 }}
    >
      <FlexWidget style={{ width: 3, height: 15, borderRadius: 2, backgroundColor: dot as HexColor }} />
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <WidgetText text={row.title} fontSize={fontSize} isBold color={palette.text} />
      </FlexWidget>
      <WidgetText text={row.detail} fontSize={fontSize - 1} isBold color={foreground} />
    </FlexWidget>
  );
}

function Emblem({ palette }: { palette: Palette }) {
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 5, marginBottom: 8 }}>
      <Dot size={6} color={palette.tones.neutral.dot} />
      <Dot size={6} color={palette.tones.neutral.dot} />
      <Dot size={16} color={palette.tones.deadline.dot} />
    </FlexWidget>
  );
}

function Message({ view, palette }: LayoutProps) {
  const hasMonthGrid = view.weeks.length > 0;
  return (
    <FlexWidget style={{ flex: hasMonthGrid ? 0 : 1, justifyContent: 'center', paddingVertical: 4 }}>
      {view.hasEmblem && <Emblem palette={palette} />}
      <TextWidget
        text={view.message}
        maxLines={3}
        allowFontScaling={false}
        style={{ fontSize: hasMonthGrid ? 14 : 16, fontWeight: '700', color: palette.text as HexColor }}
      />
    </FlexWidget>
  );
}

function Footer({ view, palette }: LayoutProps) {
  return (
    <FlexWidget style={{ ...ROW_STYLE, height: LINE_HEIGHT }}>
      <WidgetText text={view.footer} fontSize={11} color={palette.mutedText} />
    </FlexWidget>
  );
}

/** Rendered by react-native-android-widget, which calls components as plain functions: no hooks, no fragments. */
export function AndroidWidgetLayout(props: LayoutProps): React.JSX.Element {
  const { view, size, palette } = props;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: view.url }}
      accessibilityLabel={view.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: RADIUS.card,
        backgroundColor: palette.surface as HexColor,
      }}
    >
      <Header {...props} />
      {view.count !== '' && <TodayCount {...props} />}
      {view.weeks.length > 0 && <MonthGrid view={view} palette={palette} />}
      {view.message !== '' && <Message {...props} />}
      {view.rows.map((row, index) => (
        <EventRow key={index} row={row} fontSize={size === 'small' ? 12 : 13} palette={palette} />
      ))}
      {view.footer !== '' && <Footer {...props} />}
    </FlexWidget>
  );
}
