import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';
import type { ContentColor } from '@/lib/theme/palette';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SectionHeadingProps {
  title: string;
  color?: ContentColor;
  detail?: string;
  action?: { label: string; onPress(): void };
}

/** Includes the space above and below it, for use as an item of a virtualized list. */
export function SectionHeading({ title, color, detail, action }: SectionHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="strong" color={color} style={styles.title}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" color="mutedText">
          {detail}
        </Text>
      )}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color="mutedText">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** A heading with its content, for use as a child of `ScrollScreen`. */
export function Section({
  children,
  ...headingProps
}: SectionHeadingProps & { children: React.ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading {...headingProps} />
      <View style={styles.sectionContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  // The heading's own top space replaces the gap between the screen's children.
  section: { marginTop: -SPACING.md },
  sectionContent: { gap: SPACING.sm },
});
