import { toInstant } from '@/lib/domain/dates';

import {
  analyseText,
  deliverShare,
  enterText,
  exhaustDailyLimit,
  scriptModelReply,
  submitText,
} from '../support/aiImport';
import type { AppDriver } from '../support/AppDriver';
import type { Scene, Scenes } from '../support/scenes';

const VISIT_DAY_OFFSET = 5;

function getShortDate(app: AppDriver, dayCount: number): string {
  return app.getDate(dayCount).slice(5).split('-').map(Number).join('/');
}

function getNotice(app: AppDriver): string {
  const visitDate = getShortDate(app, VISIT_DAY_OFFSET);
  return app.translator.language === 'ko'
    ? `축하드려요! 카페온도 체험단에 선정되셨습니다.\n방문: ${visitDate} 오후 2시\n블로그 리뷰는 방문 후 7일 이내 올려 주세요.\n원고료 5만원 · 2인 디저트 세트 제공`
    : `Congratulations, you are selected at Cafe Ondo!\nVisit: ${visitDate} at 2pm\nPost your blog review within 7 days of the visit.\nFee 50,000 won, dessert set included.`;
}

function getCampaignPage(app: AppDriver): string {
  return [
    '[서울 성수] 연기담은집\n블로그 + 인스타그램 방문형',
    `신청 기간\n${getShortDate(app, -9)} ~ ${getShortDate(app, -2)}`,
    `체험 기간\n${getShortDate(app, 1)} ~ ${getShortDate(app, 12)}`,
    `리뷰 등록 기간\n${getShortDate(app, 1)} ~ ${getShortDate(app, 16)}`,
    '제공 내역: 2인 플래터와 음료 2잔, 68,000원 상당\n예약 문자 010-0000-0927',
    '키워드: 성수 바비큐, 서울숲 맛집\n직접 찍은 사진 15장 이상, 1,000자 이상으로 작성해 주세요.',
    '가이드 https://example.com/guide/0927',
  ].join('\n');
}

const signedInScenes: Scenes = {
  empty: (app) => app.open('/import'),
  shared: (app) => deliverShare(app, { type: 'text', text: getNotice(app) }),
  sharedImage: (app) => deliverShare(app, { type: 'file' }),
  linkOnly: (app) => deliverShare(app, { type: 'text', text: 'https://example.com/campaigns/20417' }),
  tooLong: (app) => enterText(app, `${getNotice(app)}\n`.repeat(100)),
  async offline(app) {
    await enterText(app, getNotice(app));
    await app.setOffline(true);
  },
  async analysing(app) {
    // The request stays pending for as long as the screenshots take.
    await app.page.evaluate(() => (window.duedam.services.api.defaults.timeout = 0));
    await app.page.route('**/ai/analyse', () => undefined);
    await submitText(app, getNotice(app));
  },
  async timeout(app) {
    await scriptModelReply(app, { delayMs: 60_000 });
    await app.page.evaluate(() => (window.duedam.services.api.defaults.timeout = 500));
    await submitText(app, getNotice(app));
    await app.getText(app.t('aiImport.failure_timeout')).waitFor();
  },
  async dailyLimit(app) {
    await exhaustDailyLimit(app);
    await submitText(app, getNotice(app));
    await app.getText(app.t('aiImport.failure_dailyLimit')).waitFor();
  },
  async draft(app) {
    await app.addCampaign({
      title: '연남 브런치',
      visitAt: toInstant(app.getDate(VISIT_DAY_OFFSET), '13:00'),
    });
    await analyseText(app, getNotice(app));
  },
  longDraft: (app) => analyseText(app, getCampaignPage(app)),
  async unreadable(app) {
    await scriptModelReply(app, { content: 'I am not sure.' });
    await analyseText(app, getNotice(app));
  },
  async matchingCampaign(app) {
    await app.addCampaign({ title: '포근솜 경추베개', status: 'visited', deadline: app.getDate(2) });
    await analyseText(
      app,
      `포근솜 경추베개 체험단 여러분, 리뷰 마감을 ${getShortDate(app, 2)}에서 ${getShortDate(app, 6)}로 연장합니다.`,
    );
  },
  async replaceDraft(app) {
    await analyseText(app, getNotice(app));
    await deliverShare(app, { type: 'text', text: getCampaignPage(app) });
    await app.getDialog().waitFor();
  },
};

function signInBefore(scene: Scene): Scene {
  return async (app) => {
    await app.signIn();
    await scene(app);
    await app.getText(app.t('aiImport.title'), { exact: true }).first().waitFor();
  };
}

export const scenes: Scenes = Object.fromEntries(
  Object.entries(signedInScenes).map(([name, scene]) => [name, signInBefore(scene)]),
);
