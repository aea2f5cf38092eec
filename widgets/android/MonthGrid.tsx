import { FlexWidget, type HexColor } from 'react-native-android-widget';

import type { Palette } from '@/lib/theme/palette';
import type { WidgetDay } from '@/lib/widget/monthGrid';
import type { WidgetView } from '@/lib/widget/view';

import { Dot } from './Dot';
import { WidgetText } from './WidgetText';

const DAY_SIZE = 22;
const CELL_STYLE = { width: 0, flex: 1, alignItems: 'center' } as const;

function getTextColor(color: WidgetDay['color'], palette: Palette): string {
  return color === 'text' || color === 'mutedText' ? palette[color] : palette.tones[color].foreground;
}

function DayCell({ day, palette }: { day: WidgetDay; palette: Palette }) {
  const color = getTextColor(day.color, palette);
  const todayRing = {
    borderWidth: 1.5,
    borderRadius: DAY_SIZE / 2,
    borderColor: palette.primary as HexColor,
  };
  return (
    <FlexWidget style={CELL_STYLE}>
      <FlexWidget
        style={{
          width: DAY_SIZE,
          height: DAY_SIZE,
          alignItems: 'center',
          justifyContent: 'center',
          ...(day.isToday && todayRing),
        }}
      >
        <WidgetText text={day.label} fontSize={12} isBold={day.isToday} color={color} />
      </FlexWidget>
      {day.caption !== '' && <WidgetText text={day.caption} fontSize={8} color={color} />}
      <FlexWidget style={{ flexDirection: 'row', flexGap: 2, marginTop: 1 }}>
        {day.dots.map((tone) => (
          <Dot key={tone} size={5} color={palette.tones[tone].dot} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

export function MonthGrid({ view, palette }: { view: WidgetView; palette: Palette }): React.JSX.Element {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1, paddingVertical: 4 }}>
      <FlexWidget style={{ width: 'match_parent', height: 18, flexDirection: 'row' }}>
        {view.weekdays.map(({ label, color }) => (
          <FlexWidget key={label} style={CELL_STYLE}>
            <WidgetText text={label} fontSize={11} color={getTextColor(color, palette)} />
          </FlexWidget>
        ))}
      </FlexWidget>
      {view.weeks.map((week, weekIndex) => (
        <FlexWidget
          key={weekIndex}
          style={{ width: 'match_parent', height: 0, flex: 1, flexDirection: 'row' }}
        >
          {week.map((day, dayIndex) => (
            <DayCell key={dayIndex} day={day} palette={palette} />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
