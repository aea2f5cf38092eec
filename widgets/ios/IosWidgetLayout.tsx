import { Circle, HStack, Image, Link, RoundedRectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetDay } from '@/lib/widget/monthGrid';
import type { WidgetRow } from '@/lib/widget/view';

import type { IosWidgetProps } from './timeline';

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only its
 * arguments and the exports of @expo/ui, and no syntax that needs a Babel helper, such as spreads.
 * The extension applies the modifiers of a Text twice, so frames and padding belong on stacks.
 */
export function IosWidgetLayout(props: IosWidgetProps, environment: WidgetEnvironment): React.JSX.Element {
  'widget';
  const view = props.views?.[environment.widgetFamily];
  const palettes = props.palettes;
  if (!view || !palettes) {
    // Without props the language is unknown.
    return (
      <VStack spacing={6} modifiers={[containerBackground('#252C3D', 'widget'), widgetURL('duedam://home')]}>
        <Image systemName="arrow.triangle.2.circlepath" size={20} color="#F59E0B" />
        <Text modifiers={[font({ size: 12, weight: 'semibold' }), foregroundStyle('#FFFFFF')]}>
          앱을 열어 동기화하세요
        </Text>
        <Text modifiers={[font({ size: 12 }), foregroundStyle('#FFFFFF')]}>Open app to sync</Text>
      </VStack>
    );
  }

  const palette = palettes[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  const lineHeight = isSmall ? 22 : 24;
  const rowFontSize = isSmall ? 12 : 13;

  function renderText(text: string, size: number, weight: 'regular' | 'semibold' | 'bold', color: string) {
    return <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>;
  }

  function renderDot(size: number, color: string, key?: number) {
    return <Circle key={key} modifiers={[foregroundStyle(color), frame({ width: size, height: size })]} />;
  }

  function getTextColor(color: WidgetDay['color']) {
    return color === 'text' || color === 'mutedText' ? palette[color] : palette.tones[color].foreground;
  }

  function renderRow(row: WidgetRow, index: number) {
    const tone = palette.tones[row.tone];
    return (
      <Link key={index} destination={row.url} modifiers={[accessibilityLabel(row.accessibilityLabel)]}>
        <HStack spacing={6} modifiers={[frame({ height: lineHeight })]}>
          <RoundedRectangle
            cornerRadius={2}
            modifiers={[foregroundStyle(tone.dot), frame({ width: 3, height: 15 })]}
          />
          <HStack modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}>
            {renderText(row.title, rowFontSize, 'semibold', palette.text)}
          </HStack>
          {renderText(row.detail, rowFontSize - 1, 'semibold', tone.foreground)}
        </HStack>
      </Link>
    );
  }

  function renderDay(day: WidgetDay, index: number) {
    const color = getTextColor(day.color);
    const size = frame({ width: 21, height: 21 });
    const todayRing = strokeBorder({ content: palette.primary, shape: 'circle', style: { lineWidth: 1.5 } });
    return (
      <VStack key={index} spacing={0} modifiers={[frame({ maxWidth: Infinity })]}>
        <HStack modifiers={day.isToday ? [size, todayRing] : [size]}>
          {renderText(day.label, 12, day.isToday ? 'bold' : 'regular', color)}
        </HStack>
        <HStack spacing={2} modifiers={[frame({ height: 8 })]}>
          {day.caption !== '' && renderText(day.caption, 8, 'regular', color)}
          {day.dots.map((tone, dotIndex) => renderDot(5, palette.tones[tone].dot, dotIndex))}
        </HStack>
      </VStack>
    );
  }

  const header = (
    <HStack modifiers={[frame({ height: isSmall ? 16 : 22 })]}>
      {isSmall
        ? renderText(view.title, 12, 'regular', palette.mutedText)
        : renderText(view.title, 14, 'bold', palette.text)}
      <Spacer minLength={0} />
      {renderText(view.caption, 12, 'regular', palette.mutedText)}
    </HStack>
  );

  const count = view.count !== '' && (
    <HStack spacing={2} alignment="firstTextBaseline" modifiers={[frame({ height: 38 })]}>
      {renderText(view.count, 28, 'bold', palette.text)}
      {renderText(view.countUnit, 13, 'semibold', palette.text)}
    </HStack>
  );

  const monthGrid = view.weeks.length > 0 && (
    <VStack spacing={0} modifiers={[padding({ vertical: 3 }), accessibilityHidden()]}>
      <HStack spacing={0} modifiers={[frame({ height: 18 })]}>
        {view.weekdays.map((weekday) => (
          <HStack key={weekday.label} modifiers={[frame({ maxWidth: Infinity })]}>
            {renderText(weekday.label, 11, 'regular', getTextColor(weekday.color))}
          </HStack>
        ))}
      </HStack>
      {view.weeks.map((week, index) => (
        <HStack key={index} spacing={0} modifiers={[frame({ maxHeight: Infinity })]}>
          {week.map(renderDay)}
        </HStack>
      ))}
    </VStack>
  );

  const message = view.message !== '' && (
    <VStack
      alignment="leading"
      spacing={8}
      modifiers={[monthGrid ? frame({ height: lineHeight }) : frame({ maxHeight: Infinity })]}
    >
      {view.hasEmblem && (
        <HStack spacing={5}>
          {renderDot(6, palette.tones.neutral.dot)}
          {renderDot(6, palette.tones.neutral.dot)}
          {renderDot(16, palette.tones.deadline.dot)}
        </HStack>
      )}
      <Text
        modifiers={[
          font({ size: monthGrid ? 14 : 16, weight: 'bold' }),
          foregroundStyle(palette.text),
          minimumScaleFactor(0.8),
        ]}
      >
        {view.message}
      </Text>
    </VStack>
  );

  const footer = view.footer !== '' && (
    <HStack modifiers={[frame({ height: lineHeight })]}>
      {renderText(view.footer, 11, 'regular', palette.mutedText)}
    </HStack>
  );

  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={[
        padding({ horizontal: isSmall ? 14 : 16, vertical: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        containerBackground(palette.surface, 'widget'),
        widgetURL(view.url),
      ]}
    >
      {header}
      {count}
      {monthGrid}
      {message}
      {view.rows.map(renderRow)}
      {footer}
    </VStack>
  );
}
