import { useState, type ReactElement } from 'react';

import { OptionSheet } from '@/components/ui/layout/OptionSheet';
import { ListRow } from '@/components/ui/ListRow';
import type { Option } from '@/components/ui/PillSelector';
import { useSaveSettings } from '@/hooks/data/useSaveSettings';
import { useSettings } from '@/hooks/data/useSettings';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { Language } from '@/lib/domain/records';

export function LanguageRow(): ReactElement {
  const { t } = useTranslator();
  const saveSettings = useSaveSettings();
  const { language } = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Each language is named in itself, so that it can be found from the other.
  const options: Option<Language | null>[] = [
    { value: null, label: t('settings.deviceLanguage') },
    { value: 'ko', label: '한국어' },
    { value: 'en', label: 'English' },
  ];

  return (
    <>
      <ListRow
        icon="translate"
        title={t('settings.language')}
        detail={options.find((option) => option.value === language)?.label}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={options}
          value={language}
          onChange={(value) => saveSettings({ language: value })}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
