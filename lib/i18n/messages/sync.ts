import { defineMessages } from '../defineMessages';

export const sync = defineMessages({
  ko: {
    offline: '오프라인',
    offlineHint: '수정한 내용은 휴대폰에 저장돼요',
    failed: '동기화하지 못했어요',
    pendingCount: '동기화 대기 %{count}건',
    rejectedTitle: '반영하지 못한 수정이 있어요',
    rejectedMore: '외 %{count}건',
    recordDeleted: '이미 삭제된 항목이라 저장하지 못했어요.',
    notDeletable: '삭제할 수 없는 항목이에요.',
    categoryNotEmpty: '항목이 남아 있는 기본 카테고리는 삭제할 수 없어요.',
    recordLimit: '50,000개까지만 저장할 수 있어요. 오래된 기록을 지워 주세요.',
    invalidValue: '저장할 수 없는 값이 있어요. 내용을 확인해 주세요.',
  },
  en: {
    offline: 'Offline',
    offlineHint: 'Edits are saved on this phone',
    failed: 'Couldn’t sync',
    pendingCount: { one: '%{count} edit waiting to sync', other: '%{count} edits waiting to sync' },
    rejectedTitle: 'Some edits weren’t applied',
    rejectedMore: 'and %{count} more',
    recordDeleted: 'Not saved, because the record has been deleted.',
    notDeletable: 'This record can’t be deleted.',
    categoryNotEmpty: 'A default category can’t be deleted while it holds items.',
    recordLimit: 'You can keep up to 50,000 records. Delete some old ones first.',
    invalidValue: 'One of the values isn’t valid. Please check it.',
  },
});
