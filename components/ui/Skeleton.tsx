import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { Card, RowsCard } from './Card';

export function SkeletonBar({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  return <View style={{ width, height, borderRadius: RADIUS.pill, backgroundColor: usePalette().pressed }} />;
}

/** A summary card and a list, shown only while there is no local data. */
export function Skeleton(): ReactElement {
  const { t } = useTranslator();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      <Card>
        <SkeletonBar width="35%" height={14} />
        <SkeletonBar width="70%" height={26} />
        <SkeletonBar width="100%" height={44} />
      </Card>
      <RowsCard>
        {(['70%', '55%', '80%', '60%'] as const).map((width) => (
          <View key={width} style={styles.row}>
            <SkeletonBar width={40} height={40} />
            <View style={styles.lines}>
              <SkeletonBar width={width} height={14} />
              <SkeletonBar width="40%" height={12} />
            </View>
          </View>
        ))}
      </RowsCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
});
