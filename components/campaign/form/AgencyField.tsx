import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ControlledTextField } from '@/components/ui/form/ControlledFields';
import type { CampaignForm } from '@/hooks/campaign/useCampaignForm';
import { useRecords } from '@/hooks/data/useRecords';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { suggestAgencies } from '@/lib/domain/campaign/agencySuggestions';
import { MAX_NAME_LENGTH } from '@/lib/domain/limits';
import { SPACING } from '@/lib/theme/metrics';

export function AgencyField({ form }: { form: CampaignForm }): ReactElement {
  const { t } = useTranslator();
  const { control, setValue } = form.methods;
  const campaigns = useRecords((records) => records.campaign);
  const query = useWatch({ control, name: 'agency' });
  const suggestions = useMemo(() => suggestAgencies({ campaign: campaigns }, query), [campaigns, query]);
  const label = t('campaignField.agency');

  return (
    <View>
      <ControlledTextField
        control={control}
        name="agency"
        label={label}
        layout="inline"
        placeholder={t('campaignForm.placeholder_agency')}
        lengthLimit={MAX_NAME_LENGTH}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <ChipGroup>
            {suggestions.map((agency) => (
              <Chip
                key={agency}
                icon="history"
                label={agency}
                accessibilityLabel={`${label}: ${agency}`}
                onPress={() => setValue('agency', agency, { shouldDirty: true, shouldValidate: true })}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm, marginTop: -SPACING.xs },
});
