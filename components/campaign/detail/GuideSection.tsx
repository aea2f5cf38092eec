import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/layout/Sheet';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/hooks/data/useRecords';
import { useCopyText } from '@/hooks/ui/useCopyText';
import { useOpenLink } from '@/hooks/ui/useOpenLink';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { formatHashtags } from '@/lib/domain/parsers/keywords';
import { formatPhone, getTelUrl } from '@/lib/domain/parsers/phone';
import { formatUrl } from '@/lib/domain/parsers/url';
import type { Campaign } from '@/lib/domain/records';
import { formatAdDisclosure } from '@/lib/i18n/adDisclosure';
import { SPACING } from '@/lib/theme/metrics';

function KeywordChips({ keywords }: { keywords: string[] }): ReactElement {
  const { t } = useTranslator();
  const copyText = useCopyText();
  return (
    <View style={styles.keywords}>
      <ChipGroup>
        {keywords.map((keyword) => (
          <Chip
            key={keyword}
            label={`#${keyword}`}
            accessibilityLabel={t('campaignDetail.copyKeyword', { keyword })}
            onPress={() => copyText(keyword)}
          />
        ))}
      </ChipGroup>
      <ChipGroup>
        {keywords.length > 1 && (
          <Chip
            icon="content-copy"
            label={t('campaignDetail.copyKeywords')}
            onPress={() => copyText(keywords.join(', '))}
          />
        )}
        <Chip
          icon="pound"
          label={t('campaignDetail.copyHashtags')}
          onPress={() => copyText(formatHashtags(keywords))}
        />
      </ChipGroup>
    </View>
  );
}

function NoticeSheet({ text, onDismiss }: { text: string; onDismiss(): void }): ReactElement {
  const { t } = useTranslator();
  const copyText = useCopyText();
  return (
    <Sheet
      title={t('campaignField.guideText')}
      onDismiss={onDismiss}
      footer={
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('campaignDetail.copyNotice')}
          onPress={() => copyText(text)}
        />
      }
    >
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Sheet>
  );
}

export function GuideSection({ campaign }: { campaign: Campaign }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const openLink = useOpenLink();
  const copyText = useCopyText();
  const disclosure = useRecords((records) => formatAdDisclosure(translator, records, campaign));
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);
  const { contactPhone, guideUrl, guideText, keywords } = campaign;

  return (
    <Section
      title={t('campaignDetail.guide')}
      action={
        guideText
          ? { label: t('campaignDetail.showNotice'), onPress: () => setIsNoticeOpen(true) }
          : undefined
      }
    >
      <RowsCard>
        {contactPhone && (
          <ListRow
            icon="phone-outline"
            title={t('campaignDetail.call')}
            detail={formatPhone(contactPhone)}
            hasChevron
            onPress={() => openLink(getTelUrl(contactPhone))}
          />
        )}
        {guideUrl && (
          <ListRow
            icon="book-open-outline"
            title={t('campaignDetail.openGuide')}
            detail={formatUrl(guideUrl)}
            maxDetailLines={1}
            hasChevron
            onPress={() => openLink(guideUrl)}
          />
        )}
        {keywords.length > 0 && <KeywordChips keywords={keywords} />}
        <ListRow
          icon="bullhorn-outline"
          title={t('campaignDetail.copyDisclosure')}
          detail={disclosure}
          trailing={<Icon name="content-copy" color="mutedText" />}
          onPress={() => copyText(disclosure, t('campaignDetail.disclosureCopied'))}
        />
      </RowsCard>
      {isNoticeOpen && guideText && <NoticeSheet text={guideText} onDismiss={() => setIsNoticeOpen(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  keywords: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
