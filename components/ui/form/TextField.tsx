import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '@/hooks/ui/usePalette';
import { countCodePoints } from '@/lib/domain/limits';
import { formatNumber } from '@/lib/i18n/formatters';
import { SPACING } from '@/lib/theme/metrics';
import type { Tone } from '@/lib/theme/palette';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/lib/theme/typography';

import { INPUT_STYLE } from './inputStyle';
import { Dot } from '../Badge';
import { Text } from '../Text';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'>, FieldMessageProps {
  label: string;
  labelTone?: Tone;
  value: string;
  /** `inline` puts the label on the left and the text on the right, for short values. */
  layout?: 'stacked' | 'inline';
  /** Shows a counter near the limit. The text is never cut, which would break Hangul composition. */
  lengthLimit?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelTone,
  layout = 'stacked',
  lengthLimit,
  trailing,
  error,
  warning,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const isInline = layout === 'inline';
  const labelColor = error ? 'danger' : isFocused ? 'text' : 'mutedText';

  return (
    <View>
      <View style={isInline ? styles.inlineField : styles.stackedField}>
        <View style={styles.labelRow}>
          {labelTone && <Dot tone={labelTone} />}
          <Text variant={isInline ? 'body' : 'caption'} color={labelColor} style={styles.label}>
            {label}
          </Text>
          {lengthLimit !== undefined && (
            <LengthCounter length={countCodePoints(inputProps.value)} limit={lengthLimit} />
          )}
        </View>
        <View style={[styles.inputRow, isInline && styles.inlineInputRow]}>
          <TextInput
            aria-label={label}
            placeholderTextColor={palette.mutedText}
            selectionColor={palette.tones.visit.foreground}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              inputProps.value !== '' && !inputProps.multiline && styles.filledInput,
              inputProps.multiline && styles.multilineInput,
              isInline && styles.inlineInput,
              { color: palette.text },
              style,
            ]}
          />
          {trailing}
        </View>
      </View>
      <FieldMessage error={error} warning={warning} hint={hint} />
    </View>
  );
}

function LengthCounter({ length, limit }: { length: number; limit: number }): ReactElement | null {
  if (length < limit * COUNTER_THRESHOLD) return null;
  return (
    <Text variant="caption" color={length > limit ? 'danger' : 'mutedText'} isTabular>
      {formatNumber(length)} / {formatNumber(limit)}
    </Text>
  );
}

const styles = StyleSheet.create({
  stackedField: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  inlineField: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, flexShrink: 1 },
  label: { flexGrow: 1, flexShrink: 1 },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  inlineInputRow: { flex: 1, minWidth: '40%' },
  input: INPUT_STYLE,
  filledInput: { fontFamily: TYPOGRAPHY.strong.fontFamily },
  multilineInput: {
    minHeight: 96,
    paddingVertical: SPACING.sm,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
  inlineInput: { textAlign: 'right' },
});
