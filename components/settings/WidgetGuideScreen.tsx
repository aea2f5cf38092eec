import type { ReactElement } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';

import widgetPreview from '@/assets/images/widget-preview-large.png';
import { RowsCard } from '@/components/ui/Card';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

export function WidgetGuideScreen(): ReactElement {
  const { t } = useTranslator();
  const backgroundColor = usePalette().tones.visit.container;
  return (
    <ScrollScreen title={t('settings.widget')}>
      <View style={[styles.hero, { backgroundColor }]}>
        <Image
          source={widgetPreview}
          accessibilityLabel={t('settings.widgetPreview')}
          resizeMode="contain"
          style={styles.preview}
        />
        <Text align="center">{t('settings.widgetIntro')}</Text>
      </View>
      <Section title={t('settings.widgetHowTo')}>
        <RowsCard>
          <ListRow icon="gesture-tap-hold" title={t('settings.widgetStep1')} />
          <ListRow
            icon="plus-box-outline"
            title={t(Platform.OS === 'ios' ? 'settings.widgetStep2Ios' : 'settings.widgetStep2Android')}
          />
          <ListRow icon="magnify" title={t('settings.widgetStep3')} />
        </RowsCard>
      </Section>
      <Notice severity="info" message={t('settings.widgetStale')} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: RADIUS.card, padding: SPACING.xl, gap: SPACING.lg },
  preview: { width: '100%', height: 260 },
});
