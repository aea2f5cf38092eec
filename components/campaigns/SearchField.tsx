import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { INPUT_STYLE } from '@/components/ui/form/inputStyle';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { MAX_FONT_SCALE } from '@/lib/theme/typography';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
  /** Replaces the campaign search's label and placeholder. */
  label?: string;
}

export function SearchField({ query, onChange, label }: SearchFieldProps): ReactElement {
  const { t } = useTranslator();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: palette.surface, borderColor: isFocused ? palette.primary : palette.outline },
      ]}
    >
      <Icon name="magnify" color="mutedText" />
      <TextInput
        role="searchbox"
        aria-label={label ?? t('campaignList.search')}
        placeholder={label ?? t('campaignList.searchPlaceholder')}
        placeholderTextColor={palette.mutedText}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: palette.text }]}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="mutedText"
          label={t('campaignList.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  input: INPUT_STYLE,
});
