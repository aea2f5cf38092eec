import { defineMessages } from '../defineMessages';

export const social = defineMessages({
  ko: {
    or: '또는',
    continueWith: '%{provider} 계정으로 계속하기',
    failed: '로그인을 마치지 못했어요. 다시 시도해 주세요.',
    unavailable: '지금은 이 방법으로 로그인할 수 없어요. 이메일로 로그인해 주세요.',
    emailNotVerified: '이 계정에는 인증된 이메일이 없어요. 이메일로 인증번호를 받아 로그인해 주세요.',
  },
  en: {
    or: 'or',
    continueWith: 'Continue with %{provider}',
    failed: 'Couldn’t finish signing in. Please try again.',
    unavailable: 'This way of signing in isn’t available right now. Use your e-mail instead.',
    emailNotVerified: 'That account has no verified e-mail address. Sign in with an e-mail code instead.',
  },
});
