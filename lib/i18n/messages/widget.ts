import { defineMessages } from '../defineMessages';

export const widget = defineMessages({
  ko: {
    countUnit: '건',
    todayCount: '오늘 %{count}건',
    tomorrowCount: '내일 %{count}건',
    moreCount: '+%{count}건 더',
    empty: '오늘은 일정이 없어요',
    signedOut: '로그인하면 오늘 일정을 보여 드려요',
    needsSync: '앱을 열어 동기화하세요',
    overdueBy: '%{count}일 지남',
    needsBooking: '예약 필요',
  },
  en: {
    countUnit: 'to do',
    todayCount: '%{count} today',
    tomorrowCount: '%{count} tomorrow',
    moreCount: '+%{count} more',
    empty: 'Nothing due today',
    signedOut: 'Sign in to see your schedule',
    needsSync: 'Open app to sync',
    overdueBy: { one: '%{count} day overdue', other: '%{count} days overdue' },
    needsBooking: 'Book',
  },
});
