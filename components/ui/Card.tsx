import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

interface CardProps extends ViewProps {
  hasPadding?: boolean;
}

export function Card({ hasPadding = true, style, ...props }: CardProps): ReactElement {
  const { surface, outline } = usePalette();
  return (
    <View
      {...props}
      style={[
        styles.card,
        hasPadding && styles.padded,
        { backgroundColor: surface, borderColor: outline },
        style,
      ]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: usePalette().outline }]} />;
}

/** One card with a divider between each pair of children. */
export function RowsCard({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card hasPadding={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card whose rows are separate items of a virtualized list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
  return (
    <Card hasPadding={false} style={[!isFirst && styles.openTop, !isLast && styles.openBottom]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  divider: { height: 1 },
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
