import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import type { CampaignForm } from '@/hooks/campaign/useCampaignForm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { PLATFORMS, type Platform } from '@/lib/domain/records';
import { SPACING } from '@/lib/theme/metrics';

export function PlatformsField({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslator();
  const { control, setValue } = form.methods;
  const platforms = useWatch({ control, name: 'platforms' });

  function togglePlatform(toggled: Platform): void {
    const newPlatforms = PLATFORMS.filter(
      (platform) => platforms.includes(platform) !== (platform === toggled),
    );
    setValue('platforms', newPlatforms, { shouldDirty: true });
    // The name's row disappears, and a hidden value could be invalid.
    if (!newPlatforms.includes('other')) setValue('otherPlatformName', '', { shouldDirty: true });
  }

  return (
    <View role="group" aria-label={t('campaignField.platforms')} style={styles.field}>
      <ChipGroup>
        {PLATFORMS.map((platform) => (
          <Chip
            key={platform}
            role="checkbox"
            label={t(`platform.${platform}`)}
            isSelected={platforms.includes(platform)}
            onPress={() => togglePlatform(platform)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm } });
