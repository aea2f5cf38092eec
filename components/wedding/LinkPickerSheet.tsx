import { useState, type ReactElement } from 'react';

import { SearchField } from '@/components/campaigns/SearchField';
import { RowsCard } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/layout/Sheet';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { searchCampaigns } from '@/lib/domain/campaign/search';

const MAX_ROW_COUNT = 30;
/** A shorter list is quicker to read than to search. */
const MIN_SEARCHABLE_COUNT = 7;

interface LinkPickerSheetProps<Choice> {
  title: string;
  searchLabel: string;
  choices: readonly Choice[];
  getDetail(choice: Choice): string;
  onChoose(choice: Choice): void;
  /** Also called after a choice. */
  onDismiss(): void;
}

function SearchableChoices<Choice extends { id: string; title: string }>(
  props: LinkPickerSheetProps<Choice>,
): ReactElement {
  const { searchLabel, choices, getDetail, onChoose, onDismiss } = props;
  const { t } = useTranslator();
  const [query, setQuery] = useState('');
  const matches = searchCampaigns(choices, query);
  const hiddenCount = matches.length - MAX_ROW_COUNT;

  return (
    <>
      {choices.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={searchLabel} query={query} onChange={setQuery} />
      )}
      {matches.length > 0 && (
        <RowsCard>
          {matches.slice(0, MAX_ROW_COUNT).map((choice) => (
            <ListRow
              key={choice.id}
              title={choice.title}
              detail={getDetail(choice)}
              onPress={() => {
                onDismiss();
                onChoose(choice);
              }}
            />
          ))}
        </RowsCard>
      )}
      {(matches.length === 0 || hiddenCount > 0) && (
        <Text color="mutedText" align="center">
          {hiddenCount > 0 ? t('wedding.moreMatches', { count: hiddenCount }) : t('wedding.noMatches')}
        </Text>
      )}
    </>
  );
}

/** Chooses the campaign for an item, or the item for a campaign. */
export function LinkPickerSheet<Choice extends { id: string; title: string }>(
  props: LinkPickerSheetProps<Choice>,
): ReactElement {
  return (
    <Sheet title={props.title} onDismiss={props.onDismiss}>
      <SearchableChoices {...props} />
    </Sheet>
  );
}
