import { useState, type ReactElement } from 'react';

import licenses from '@/assets/licenses.gen.json';
import { Card, CardSegment } from '@/components/ui/Card';
import { ListScreen } from '@/components/ui/layout/ListScreen';
import { Sheet } from '@/components/ui/layout/Sheet';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/ui/useTranslator';

type License = (typeof licenses)[number];

export function LicensesScreen(): ReactElement {
  const { t } = useTranslator();
  const [openLicense, setOpenLicense] = useState<License | null>(null);

  function renderLicense({ item, index }: { item: License; index: number }): ReactElement {
    const hasText = item.text !== null;
    return (
      <CardSegment isFirst={index === 0} isLast={index === licenses.length - 1}>
        <ListRow
          title={item.name}
          detail={item.license}
          hasChevron={hasText}
          onPress={hasText ? () => setOpenLicense(item) : undefined}
        />
      </CardSegment>
    );
  }

  return (
    <>
      <ListScreen
        title={t('settings.licenses')}
        list={{ data: licenses, keyExtractor: (license) => license.name, renderItem: renderLicense }}
      />
      {openLicense && (
        <Sheet title={openLicense.name} onDismiss={() => setOpenLicense(null)}>
          <Card>
            <Text variant="caption">{openLicense.text}</Text>
          </Card>
        </Sheet>
      )}
    </>
  );
}
