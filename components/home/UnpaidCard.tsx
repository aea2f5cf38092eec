import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon, RoundIcon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRecords } from '@/hooks/data/useRecords';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { DateString } from '@/lib/domain/dates';
import { getUnpaidSummary } from '@/lib/domain/settlement/settlements';
import { joinDetails } from '@/lib/i18n/labels';
import { EVENT_ICONS } from '@/lib/theme/eventAppearance';
import { SPACING } from '@/lib/theme/metrics';

export const UnpaidCard = memo(function UnpaidCard({ today }: { today: DateString }): ReactElement {
  const { t, formatAmount } = useTranslator();
  const records = useRecords();
  const { amount, count, overdueCount } = getUnpaidSummary(records, today);
  return (
    <Card hasPadding={false}>
      <Touchable feedback="highlight" onPress={() => router.navigate('/settlements')} style={styles.row}>
        <RoundIcon name={EVENT_ICONS.payment} tone={count > 0 ? 'payment' : 'neutral'} />
        <View style={styles.content}>
          <View>
            <Text variant="caption" color="mutedText">
              {joinDetails(t('home.unpaid'), count > 0 && t('common.itemCount', { count }))}
            </Text>
            <Text variant="heading" isTabular>
              {formatAmount(amount)}
            </Text>
          </View>
          {overdueCount > 0 && (
            <Badge tone="danger" label={t('home.latePayments', { count: overdueCount })} />
          )}
        </View>
        <Icon name="chevron-right" color="mutedText" />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
