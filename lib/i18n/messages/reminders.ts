import { defineMessages } from '../defineMessages';

export const reminderBody = defineMessages({
  ko: {
    visit: '%{date} 방문이에요',
    visitWindowEnd: '%{date}까지 방문해야 해요. 예약하셨나요?',
    deadline: '%{date} 마감이에요',
    publication: '%{date} 발행일이에요',
    payment: '%{date} 입금 예정이었어요. 들어왔는지 확인해 보세요.',
  },
  en: {
    visit: 'Visit on %{date}',
    visitWindowEnd: 'The last day to visit is %{date}. Have you booked?',
    deadline: 'Due on %{date}',
    publication: 'Publish on %{date}',
    payment: 'Payment was expected on %{date}. Has it arrived?',
  },
});

export const reminders = defineMessages({
  ko: {
    title: '일정 알림',
    leadTime: '미리 알림',
    leadHours: '%{count}시간 전',
    leadDays: '%{count}일 전',
    explanation: '마감과 발행은 오후 6시, 시간을 정하지 않은 방문은 정오를 기준으로 알려 드려요.',
    promptTitle: '잊지 않게 알려 드릴까요?',
    promptMessage: '방문과 마감이 다가올 때, 입금이 늦어질 때 알림을 보내 드려요.',
    enable: '알림 켜기',
    later: '나중에',
    notEnabled: '알림을 켜면 방문과 마감 전에 미리 알려 드려요.',
    denied: '알림이 꺼져 있어서 방문과 마감을 알려 드릴 수 없어요. 휴대폰 설정에서 듀담 알림을 켜 주세요.',
    openSystemSettings: '설정 열기',
  },
  en: {
    title: 'Reminders',
    leadTime: 'Remind me',
    leadHours: { one: '%{count} hour before', other: '%{count} hours before' },
    leadDays: { one: '%{count} day before', other: '%{count} days before' },
    explanation:
      'Counted back from 6\u00A0PM for deadlines and publications, and from noon for visits without a time.',
    promptTitle: 'Want a reminder?',
    promptMessage: 'Duedam can notify you before a visit or a deadline, and when a payment is late.',
    enable: 'Turn on reminders',
    later: 'Not now',
    notEnabled: 'Turn on notifications to be reminded before visits and deadlines.',
    denied: 'Notifications are off. Turn them on to get reminders.',
    openSystemSettings: 'Open settings',
  },
});
