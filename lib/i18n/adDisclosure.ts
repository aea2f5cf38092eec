import { listBenefits } from '@/lib/domain/campaign/adDisclosure';
import type { Campaign, Language, RecordSet } from '@/lib/domain/records';

import type { Translator } from './translator';

/** In NFD, a syllable with a final consonant ends with a jongseong character. */
function hasFinalConsonant(word: string): boolean {
  return /[\u11A8-\u11C2]$/.test(word.normalize('NFD'));
}

/** Joins `nouns` into the object of a sentence. In Korean that includes the object particle. */
function formatObjectList(nouns: string[], language: Language): string {
  const lastNoun = nouns.at(-1) ?? '';
  const otherNouns = nouns.slice(0, -1).join(', ');
  if (language === 'en') return otherNouns === '' ? lastNoun : `${otherNouns} and ${lastNoun}`;

  const lastObject = lastNoun + (hasFinalConsonant(lastNoun) ? '을' : '를');
  if (otherNouns === '') return lastObject;
  return `${otherNouns}${hasFinalConsonant(otherNouns) ? '과' : '와'} ${lastObject}`;
}

/** Returns the line for the top of a post, which names the sponsor and everything received. */
export function formatAdDisclosure(
  { t, language }: Translator,
  records: RecordSet,
  campaign: Campaign,
): string {
  const nouns = listBenefits(records, campaign).map((benefit) => t(`disclosure.benefit_${benefit}`));
  const benefits = formatObjectList(nouns, language);
  return campaign.brand === null
    ? t('disclosure.withoutSponsor', { benefits })
    : t('disclosure.withSponsor', { benefits, sponsor: campaign.brand });
}
