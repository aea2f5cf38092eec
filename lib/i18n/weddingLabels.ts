import { LANGUAGES } from '@/lib/domain/records';
import type { ChecklistCategory } from '@/lib/domain/wedding/checklist';
import type { StarterTaskKey } from '@/lib/domain/wedding/starterTasks';

import { getTranslator, type Translate } from './translator';

/** A default category follows the app's language until it is renamed. */
export function getCategoryName(
  t: Translate,
  { name, defaultKey }: Pick<ChecklistCategory, 'name' | 'defaultKey'>,
): string {
  return name ?? (defaultKey ? t(`weddingCategory.${defaultKey}`) : t('wedding.category'));
}

/** Returns a starter task's title in every language: an item keeps the language in which it was added. */
export function listStarterTaskTitles(key: StarterTaskKey): string[] {
  return LANGUAGES.map((language) => getTranslator(language).t(`weddingStarter.${key}`));
}
