import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Dot } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { CampaignForm } from '@/hooks/campaign/useCampaignForm';
import { useRecords } from '@/hooks/data/useRecords';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { getGuideChanges, getNoticeChanges } from '@/lib/domain/aiImport/matchingCampaign';
import { planCampaignUpdate } from '@/lib/domain/campaign/campaignEdits';
import { campaignFormSchema } from '@/lib/domain/campaign/campaignFormSchema';
import type { Campaign } from '@/lib/domain/records';
import { describeNoticeChanges } from '@/lib/i18n/noticeChanges';
import { SPACING } from '@/lib/theme/metrics';

import { FIELD_TONES } from './fieldTones';

interface MatchCardProps {
  campaign: Campaign;
  form: CampaignForm;
  onUpdated(): void;
}

/** Offers to apply the draft, as the user has edited it, to a campaign that already exists. */
export function MatchCard({ campaign, form, onUpdated }: MatchCardProps): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const records = useRecords();
  const saveEdits = useSaveEdits();
  const notice = campaignFormSchema.safeParse(useWatch({ control: form.methods.control })).data?.fields;
  const changes = getNoticeChanges(campaign, notice ?? {});
  const descriptions = describeNoticeChanges(translator, campaign, changes);
  const isUnchanged = notice !== undefined && descriptions.length === 0;

  const updateCampaign = form.methods.handleSubmit(async ({ fields }) => {
    const edits = planCampaignUpdate(records, campaign, { ...changes, ...getGuideChanges(campaign, fields) });
    if (await saveEdits(edits, { message: t('aiImport.matchUpdated'), canUndo: true })) onUpdated();
  });

  return (
    <Card hasPadding={false}>
      <ListRow
        icon="calendar-sync-outline"
        tone="deadline"
        title={campaign.title}
        detail={t(isUnchanged ? 'aiImport.matchUnchanged' : 'aiImport.matchFound')}
        hasChevron
        onPress={() => router.push(`/campaign/${campaign.id}`)}
      />
      {!isUnchanged && (
        <>
          <Divider />
          <View style={styles.changes}>
            {descriptions.map(({ field, label, previous, next }) => (
              <View key={field} style={styles.change}>
                <Dot tone={FIELD_TONES[field] ?? 'neutral'} />
                <Text color="mutedText">{label}</Text>
                <Text color="mutedText" align="right" style={styles.values}>
                  {previous && `${previous} → `}
                  <Text variant="strong">{next}</Text>
                </Text>
              </View>
            ))}
            <Button
              label={t('aiImport.updateMatch')}
              isDisabled={form.isSubmitting}
              onPress={() => updateCampaign()}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  changes: { padding: SPACING.lg, gap: SPACING.md },
  change: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  values: { flex: 1 },
});
