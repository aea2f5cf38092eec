import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';
import type { ContentColor, Tone } from '@/lib/theme/palette';

import { Icon, RoundIcon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style' | 'feedback'> {
  title: string;
  titleColor?: ContentColor;
  /** Defaults to 2. Use 1 for a title without spaces, which would wrap mid-word. */
  maxTitleLines?: number;
  detail?: string;
  /** For a detail that holds the user's own text. */
  maxDetailLines?: number;
  icon?: IconName;
  tone?: Tone;
  /** Display-only content at the end of the row, such as a badge or an amount. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Controls with their own touch targets, placed outside the row's. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  maxTitleLines = 2,
  detail,
  maxDetailLines,
  icon,
  tone = 'neutral',
  trailing,
  hasChevron,
  leadingControl,
  trailingControl,
  ...touchableProps
}: ListRowProps): ReactElement {
  const style = [
    styles.content,
    !!leadingControl && styles.afterControl,
    !!trailingControl && styles.beforeControl,
  ];
  const content = (
    <>
      {icon && <RoundIcon name={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="strong" color={titleColor} numberOfLines={maxTitleLines}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" color="mutedText" numberOfLines={maxDetailLines}>
            {detail}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="mutedText" />}
    </>
  );
  return (
    <View style={styles.row}>
      {leadingControl && <View style={styles.leadingControl}>{leadingControl}</View>}
      {touchableProps.onPress ? (
        <Touchable feedback="highlight" {...touchableProps} style={style}>
          {content}
        </Touchable>
      ) : (
        <View testID={touchableProps.testID} style={style}>
          {content}
        </View>
      )}
      {trailingControl && <View style={styles.trailingControl}>{trailingControl}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  afterControl: { paddingLeft: SPACING.xs },
  beforeControl: { paddingRight: SPACING.xs },
  texts: { flex: 1, gap: 2 },
  leadingControl: { paddingLeft: 6 },
  trailingControl: { paddingRight: 6 },
});
