import type { Page } from '@playwright/test';

import { communityNoticeText } from '@tea/core/text/messages/communityNotices';
import { LANGUAGES } from '@tea/core/text/voice';
import { publishTea, RECIPE, submitTea, uniqueName } from '@tea/server/community/testing/teas';
import { addTea, expectWords, fill, on, onboard, SAMPLE_TEA, tap } from './support/app';
import { checkScreen } from './support/checkScreen';
import { apiMember, newEmail } from './support/members';
import type { Server } from './support/server';
import { signIn } from './support/signIn';
import { expect, test } from './support/test';

let moderator;
test.beforeAll(async ({ server }) => {
  moderator = await apiMember(server, { moderator: true });
});

const named = (page: Page, testID: string, hasText: string) => on(page, testID).filter({ hasText });

async function join(page: Page, server: Server, email = newEmail()) {
  await onboard(page);
  await signIn(page, server, email);
}

async function search(page: Page, text: string) {
  await tap(page, 'tab-community');
  await on(page, 'search').fill(text);
}

async function openType(page: Page, { brandName }) {
  await search(page, brandName);
  await named(page, 'community-brand', brandName).getByRole('button').click();
  await on(page, 'community-type').getByRole('button').click();
}

async function namedMember(server: Server, name: string) {
  const member = await apiMember(server);
  await member.call('PUT /account/name', { displayName: name });
  await moderator.call('POST /moderation/approve', { kind: 'name', id: member.id, name });
  return member;
}

async function fillSubmission(page: Page, brand: string) {
  await tap(page, 'tab-book', 'add-type');
  await fill(page, { ...SAMPLE_TEA, brand, note: 'A private note' });
  await tap(page, 'submit-to-community');
}

const expectNotice = (page: Page, name: keyof typeof communityNoticeText) =>
  expect(on(page, 'notice')).toContainText(communityNoticeText[name].entry.ae);

test('acceptance 7: a guest who taps Rate is asked to sign in', async ({ page, server }) => {
  const tea = await publishTea(await apiMember(server), moderator);
  await onboard(page);
  await tap(page, 'add-first-tea');
  await expect(on(page, 'note-input')).toBeVisible();
  await expect(on(page, 'submit-to-community')).toBeHidden();
  await tap(page, 'back');

  await openType(page, tea);
  for (const action of ['rate-type', 'flag-dose', 'flag-type']) {
    await tap(page, action);
    await expect(on(page, 'sign-in-prompt')).toBeVisible();
    await tap(page, 'dismiss');
  }
});

test('acceptance 8: a new brand is pending for its author alone until a moderator approves it', async ({
  page,
  server,
  newProfile,
}) => {
  const brand = uniqueName();
  const [other, staff] = [await newProfile(), await newProfile()];
  await join(page, server);
  await join(other, server);
  await join(staff, server, moderator.email);

  await fillSubmission(page, brand);
  const sending = page.waitForRequest('**/api/submissions');
  await tap(page, 'save-dose');
  expect((await sending).postDataJSON()).toEqual({
    brandName: brand,
    typeName: 'Red',
    recipe: RECIPE,
  });
  await search(page, brand);
  const own = named(page, 'community-brand', brand);
  await expect(own.getByTestId('status-pending')).toBeVisible();
  await search(other, brand);
  await expect(on(other, 'no-matches')).toBeVisible();

  await tap(staff, 'open-moderation');
  await named(staff, 'item-brand', brand).getByTestId('approve').click();
  await expectNotice(page, 'published');
  await expect(named(staff, 'item-brand', brand)).toBeHidden();
  await expect(own.getByTestId('status-pending')).toBeHidden();
  await expect(own).toBeVisible();

  await tap(other, 'tab-settings');
  await expect(on(other, 'open-blocked')).toBeVisible();
  await expect(on(other, 'open-moderation')).toBeHidden();
  await tap(other, 'tab-community');
  await expect(named(other, 'community-brand', brand)).toBeVisible();
  await other.goto('/moderation');
  await expect(on(other, 'moderators-only')).toBeVisible();
});

test("acceptance 12: a blocked user's doses no longer appear, until the block is lifted", async ({
  page,
  server,
}) => {
  const tea = await publishTea(await namedMember(server, 'مريم'), moderator);
  const rashid = await namedMember(server, 'راشد');
  await publishTea(rashid, moderator, tea);
  await publishTea(rashid, moderator, { ...tea, recipe: { ...RECIPE, teaGPerL: 12 } });
  await join(page, server);
  await openType(page, tea);
  await expect(on(page, 'shared-dose')).toHaveCount(3);

  await named(page, 'shared-dose', 'راشد').first().getByTestId('flag-dose').click();
  await tap(page, 'blockAuthor', 'confirm');
  await expect(on(page, 'shared-dose')).toHaveText([/مريم/]);

  await tap(page, 'back', 'back', 'tab-settings', 'open-blocked', 'unblock');
  await expect(on(page, 'nobody-blocked')).toBeVisible();
  await tap(page, 'back');
  await openType(page, tea);
  await expect(on(page, 'shared-dose')).toHaveCount(3);
});

test('stars are taken only after a saved dose has been brewed', async ({ page, server }) => {
  const tea = await publishTea(await apiMember(server), moderator, {
    recipe: { ...RECIPE, steepSec: 60 },
  });
  await page.clock.install();
  await join(page, server);
  await openType(page, tea);
  await tap(page, 'save-to-book', 'rate-type', 'stars-4', 'confirm');
  await expect(on(page, 'failure-notBrewed')).toBeVisible();

  await tap(page, 'dismiss', 'in-my-book', 'brew-dose', 'start-brew');
  await expect(on(page, 'time-left')).toBeVisible();
  await page.clock.fastForward('01:01');
  await tap(page, 'skip-rating');
  await openType(page, tea);
  await tap(page, 'rate-type', 'stars-4', 'confirm');
  await expectWords(on(page, 'average')).toBe('4 من 5 (تقييم واحد)');
});

test('saving a third dose of a type opens the Paywall', async ({ page, server }) => {
  const author = await apiMember(server);
  const tea = await publishTea(author, moderator);
  for (const teaGPerL of [11, 12]) {
    await publishTea(author, moderator, { ...tea, recipe: { ...RECIPE, teaGPerL } });
  }
  await onboard(page);
  await openType(page, tea);
  for (const index of [0, 1, 2]) {
    await on(page, 'shared-dose').nth(index).getByTestId('save-to-book').click();
  }
  await expect(on(page, 'paywall')).toBeVisible();
  await tap(page, 'back');
  await expect(on(page, 'in-my-book')).toHaveCount(2);
});

test('a dose shared from the book is pending, then shows why it was rejected', async ({
  page,
  server,
  newProfile,
}) => {
  const tea = await publishTea(await apiMember(server), moderator);
  const staff = await newProfile();
  await join(staff, server, moderator.email);
  await join(page, server);
  await addTea(page, { brand: tea.brandName, type: tea.typeName, tea: 14 });
  await tap(page, 'book-dose', 'share-with-community', 'confirm');
  await expectNotice(page, 'sent');
  await tap(page, 'back', 'tab-settings', 'open-my-submissions');
  await expect(on(page, 'status-pending')).toHaveCount(1);

  await tap(staff, 'open-moderation', 'queue-doses');
  await named(staff, 'item-dose', tea.brandName).getByTestId('reject').click();
  await tap(staff, 'confirm');
  await expect(staff.getByRole('alert')).toBeVisible();
  await fill(staff, { reason: 'وايد ثجيل' });
  await tap(staff, 'confirm');
  await expect(on(page, 'item-dose')).toContainText('وايد ثجيل');

  await tap(page, 'withdraw', 'confirm');
  await expect(on(page, 'nothing-shared')).toBeVisible();
});

test('a third report hides a dose, and its dismissal brings it back', async ({
  page,
  server,
  newProfile,
}) => {
  const tea = await publishTea(await apiMember(server), moderator);
  for (const reporter of [await apiMember(server), await apiMember(server)]) {
    await reporter.call('POST /reports', { targetType: 'dose', targetId: tea.doseId, reason: 'x' });
  }
  await join(page, server);
  await openType(page, tea);
  await tap(page, 'flag-dose', 'reportContent');
  await fill(page, { reason: '<b>مب صح</b>' });
  await tap(page, 'confirm');
  await expect(on(page, 'nothing-shared')).toBeVisible();

  const staff = await newProfile();
  await join(staff, server, moderator.email);
  await tap(staff, 'open-moderation', 'queue-reports');
  await named(staff, 'item-dose', '<b>مب صح</b>').getByTestId('reject').click();
  await fill(staff, { reason: 'الوزنة صح' });
  await tap(staff, 'confirm');
  await expectNotice(page, 'dismissed');
  await expect(on(page, 'shared-dose')).toBeVisible();
});

test('a reported place goes when a moderator approves the report', async ({ page, server }) => {
  const place = { name: uniqueName(), category: 'karak', address: 'دبي', lat: 25.2, lon: 55.3 };
  const { body } = await (await apiMember(server)).call('POST /suggestions', place);
  await moderator.call(`PUT /moderation/places/${body.id}`, place);
  await join(page, server, moderator.email);
  await tap(page, 'tab-shops');
  await named(page, 'place-row', place.name).click();
  await tap(page, 'flag-place', 'reportContent');
  await fill(page, { reason: 'المحل سكّر' });
  await tap(page, 'confirm', 'back', 'tab-settings', 'open-moderation', 'queue-reports');

  await named(page, 'item-place', place.name).getByTestId('approve').click();
  await fill(page, { reason: 'صح، سكّر' });
  await tap(page, 'confirm', 'back', 'open-my-reports');
  await expect(on(page, 'report-actioned')).toBeVisible();
  await tap(page, 'back', 'tab-shops');
  await expect(page.getByTestId('place-row').filter({ hasText: place.name })).toHaveCount(0);
});

test('an author has no name until a moderator approves it', async ({ page, server }) => {
  const [author, name] = [await apiMember(server), uniqueName()];
  const tea = await publishTea(author, moderator);
  await author.call('PUT /account/name', { displayName: name });
  await join(page, server, moderator.email);
  await openType(page, tea);
  await expect(on(page, 'shared-dose')).toContainText('من أهل الچاي');

  await tap(page, 'back', 'back', 'tab-settings', 'open-moderation', 'queue-names');
  await named(page, 'item-name', name).getByTestId('approve').click();
  await expect(named(page, 'item-name', name)).toBeHidden();
  await tap(page, 'back');
  await openType(page, tea);
  await expect(on(page, 'shared-dose')).toContainText(name);
});

test('offline, Community says so and Retry brings the list', async ({ page, server, context }) => {
  const { brandName } = await publishTea(await apiMember(server), moderator);
  await onboard(page);
  await tap(page, 'tab-community');
  await expect(on(page, 'community-brand').first()).toBeVisible();
  await context.setOffline(true);
  await search(page, brandName);
  await expect(on(page, 'failure-offline')).toContainText('ما شي اتصال');
  await context.setOffline(false);
  await tap(page, 'retry');
  await expect(named(page, 'community-brand', brandName)).toBeVisible();
});

test('a submission that cannot be sent is kept, and goes after a restart', async ({
  page,
  server,
}) => {
  const brand = uniqueName();
  await join(page, server);
  await page.route('**/api/submissions', (route) => route.abort());
  await fillSubmission(page, brand);
  await tap(page, 'save-dose');
  await expectNotice(page, 'notSent');
  await tap(page, 'tab-settings', 'open-my-submissions');
  await expect(named(page, 'item-dose', brand).getByTestId('status-unsent')).toBeVisible();
  await checkScreen(page, 'unsent');

  await page.unrouteAll();
  await page.reload();
  await expect(named(page, 'item-brand', brand).getByTestId('status-pending')).toBeVisible();
  await expect(on(page, 'status-unsent')).toBeHidden();
});

test('scrolling reaches brands past the first page', async ({ page, server }) => {
  const prefix = uniqueName();
  for (const tens of [1, 3]) {
    const author = await apiMember(server);
    for (let ones = 0; ones < 20; ones += 1) {
      await publishTea(author, moderator, { brandName: `${prefix} ${tens * 10 + ones}` });
    }
  }
  await onboard(page);
  await search(page, prefix);
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(named(page, 'community-brand', `${prefix} 49`)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

for (const language of LANGUAGES) {
  test(`the community's screens are accessible and unclipped in ${language}`, async ({
    page,
    server,
  }) => {
    const check = async (name: string, testID: string) => {
      await expect(on(page, testID).first()).toBeVisible();
      await checkScreen(page, `${name}-${language}`);
    };
    const author = await namedMember(server, 'أم خليفة');
    const staff = await apiMember(server, { moderator: true });
    const tea = await publishTea(author, moderator, {
      brandName: `چاي الغافة (${language})`,
      typeName: 'أحمر بالهيل',
    });
    await publishTea(await apiMember(server), moderator, {
      ...tea,
      recipe: { ...RECIPE, milkMlPerL: 250 },
    });
    const { brandId } = await submitTea(staff, { brandName: 'Barjeel', typeName: 'كرك' });
    await submitTea(staff, { brandName: 'السنبوك', typeName: 'سليماني' });
    await staff.call('POST /moderation/reject', {
      kind: 'brand',
      id: brandId,
      reason: 'الاسم مكرر',
    });
    await staff.call('POST /reports', {
      targetType: 'dose',
      targetId: tea.doseId,
      reason: 'الشكر وايد زايد',
    });
    await staff.call('POST /blocks', { blockedUserId: moderator.id });

    await onboard(page, language);
    await search(page, 'الغافة');
    await check('community', 'community-brand');
    await signIn(page, server, staff.email);
    await openType(page, tea);
    await check('community-type', 'shared-dose');
    await tap(page, 'rate-type');
    await check('community-stars', 'stars-1');
    await tap(page, 'dismiss', 'flag-type');
    await check('community-flag', 'blockAuthor');
    await tap(page, 'reportAuthor');
    await check('community-report', 'reason-input');
    await tap(page, 'dismiss', 'back');
    await check('community-brand', 'community-type');
    await tap(page, 'back', 'open-my-submissions');
    await check('my-submissions', 'status-rejected');
    await tap(page, 'back', 'tab-settings', 'open-my-reports');
    await check('my-reports', 'report-open');
    await tap(page, 'back', 'open-blocked');
    await check('blocked', 'unblock');
    await tap(page, 'back', 'open-moderation', 'queue-doses');
    await check('moderation', 'item-dose');
    await tap(page, 'queue-reports');
    await check('moderation-reports', 'item-dose');
  });
}
