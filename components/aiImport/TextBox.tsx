import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useServices } from '@/hooks/data/useServices';
import { usePalette } from '@/hooks/ui/usePalette';
import { useSnackbar } from '@/hooks/ui/useSnackbar';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { isBlank } from '@/lib/domain/parsers/text';
import type { AiDraft } from '@/lib/store/aiDraftStorage';
import { SPACING } from '@/lib/theme/metrics';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/lib/theme/typography';

import { SourceHeader } from './SourceHeader';

interface TextBoxProps {
  draft: AiDraft;
  length: number;
  isReadOnly: boolean;
  onChangeText(text: string): void;
  onClear(): void;
}

export function TextBox({ draft, length, isReadOnly, onChangeText, onClear }: TextBoxProps): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const { clipboard } = useServices().dependencies;
  const showSnackbar = useSnackbar();
  const { rawText } = draft;

  /** A notice often comes as several messages, so pasting adds to the text. */
  async function pasteText(): Promise<void> {
    const pastedText = await clipboard.readText().catch(() => '');
    if (isBlank(pastedText)) showSnackbar(t('aiImport.nothingToPaste'));
    else if (!rawText.includes(pastedText))
      onChangeText(isBlank(rawText) ? pastedText : `${rawText}\n${pastedText}`);
  }

  return (
    <Card>
      <SourceHeader source={draft.source} length={length} />
      <TextInput
        multiline
        aria-label={t('aiImport.textLabel')}
        value={rawText}
        onChangeText={onChangeText}
        readOnly={isReadOnly}
        autoCorrect={false}
        placeholder={t('aiImport.placeholder')}
        placeholderTextColor={palette.mutedText}
        selectionColor={palette.tones.visit.foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: isReadOnly ? palette.mutedText : palette.text }]}
      />
      {!isReadOnly && (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            isCompact
            icon="content-paste"
            label={t('aiImport.paste')}
            onPress={pasteText}
          />
          {rawText !== '' && (
            <Button variant="text" isCompact label={t('aiImport.clear')} onPress={onClear} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.body,
    height: 176,
    padding: 0,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
});
