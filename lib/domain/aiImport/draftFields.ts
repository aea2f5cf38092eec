import type { NewCampaignFields } from '../campaign/campaignEdits';
import { getSeoulDate, type DateString } from '../dates';
import { DEFAULT_FIELDS } from '../defaults';
import { parseContactPhone } from '../parsers/phone';
import { parseUrl } from '../parsers/url';
import type { CampaignFields } from '../records';
import type { ExtractedFields } from './analysis';

/** Returns the campaign fields of a draft, without the title. A value that the form would refuse is left out. */
export function getDraftFields(extracted: ExtractedFields): Omit<NewCampaignFields, 'title'> {
  const { title: _title, isSelected: _isSelected, ...fields } = extracted;
  const phone = parseContactPhone(fields.contactPhone ?? '');
  const url = parseUrl(fields.guideUrl ?? '');
  return {
    ...fields,
    kind: fields.kind ?? (fields.visitAt ? 'visit' : DEFAULT_FIELDS.campaign.kind),
    fee: fields.fee ?? 0,
    manuscriptFee: fields.manuscriptFee ?? 0,
    goodsValue: fields.goodsValue ?? 0,
    contactPhone: phone.isValid ? fields.contactPhone : null,
    guideUrl: url.isValid ? url.value : null,
  };
}

/** Returns the date that best identifies a campaign in a proposed title. */
export function getLeadingDate(
  fields: Pick<CampaignFields, 'visitAt' | 'deadline' | 'publishDate'>,
  today: DateString,
): DateString {
  return (fields.visitAt && getSeoulDate(fields.visitAt)) ?? fields.deadline ?? fields.publishDate ?? today;
}
