import type { ComponentProps, ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ControlledTextField } from '@/components/ui/form/ControlledFields';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/data/useServices';
import { useSnackbar } from '@/hooks/ui/useSnackbar';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { parseUrl } from '@/lib/domain/parsers/url';
import { SPACING } from '@/lib/theme/metrics';

type UrlFieldProps<Values extends FieldValues, Output> = Pick<
  ComponentProps<typeof ControlledTextField<Values, Output>>,
  'control' | 'name' | 'label' | 'placeholder'
>;

/** A link field with a paste button. Shared text that contains one link is reduced to that link. */
export function UrlField<Values extends FieldValues, Output>(
  props: UrlFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslator();
  const { clipboard } = useServices().dependencies;
  const showSnackbar = useSnackbar();
  const { field } = useController({ control: props.control, name: props.name });

  async function pasteUrl(): Promise<void> {
    const text = await clipboard.readText().catch(() => '');
    if (text.trim() === '') return showSnackbar(t('campaignForm.pasteFailed'));
    const url = parseUrl(text);
    field.onChange(url.isValid ? url.value : text);
    field.onBlur();
  }

  return (
    <ControlledTextField
      {...props}
      placeholder={props.placeholder ?? t('campaignForm.placeholder_url')}
      keyboardType="url"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <View style={styles.pasteButton}>
          <IconButton
            icon="content-paste"
            color="mutedText"
            label={t('campaignForm.pasteInto', { label: props.label })}
            onPress={pasteUrl}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ pasteButton: { marginRight: -SPACING.md } });
