import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { SourceSpan } from '@/lib/domain/aiImport/analysis';
import { getExcerpt, needsExcerpt, splitPassages, type Passage } from '@/lib/domain/aiImport/passages';
import { countCodePoints } from '@/lib/domain/limits';
import type { AiDraft } from '@/lib/store/aiDraftStorage';
import { SPACING } from '@/lib/theme/metrics';

import { FIELD_TONES } from './fieldTones';
import { SourceHeader } from './SourceHeader';

/** Nested text has no padding on a phone, so narrow no-break spaces stand in for it. */
const HIGHLIGHT_PADDING = '\u202F';

function PassageText({ text, field }: Passage): ReactElement | string {
  const palette = usePalette();
  if (field === null) return text;
  const tone = FIELD_TONES[field] ?? 'neutral';
  return (
    <Text
      variant="strong"
      color={tone}
      testID={`source-${field}`}
      style={[styles.text, styles.highlight, { backgroundColor: palette.tones[tone].container }]}
    >
      {HIGHLIGHT_PADDING + text + HIGHLIGHT_PADDING}
    </Text>
  );
}

interface SourceCardProps {
  draft: AiDraft;
  spans: readonly SourceSpan[];
}

/** The analysed text, with the passage behind each field highlighted. */
export function SourceCard({ draft: { rawText, source }, spans }: SourceCardProps): ReactElement {
  const { t } = useTranslator();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = needsExcerpt(rawText);
  const passages = useMemo(() => {
    const allPassages = splitPassages(rawText, spans);
    return isLong && !isExpanded ? getExcerpt(allPassages) : allPassages;
  }, [rawText, spans, isLong, isExpanded]);

  return (
    <Card>
      <SourceHeader source={source} length={countCodePoints(rawText)} />
      <Text selectable style={styles.text}>
        {passages.map((passage, index) => (
          <PassageText key={index} {...passage} />
        ))}
      </Text>
      {isLong && (
        <Button
          variant="text"
          isCompact
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'aiImport.showExcerpt' : 'aiImport.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: 26 },
  highlight: { borderRadius: 6 },
  toggle: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
