import { startThread } from '../helpers/chat.js';
import { jpeg } from '../helpers/pictures.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { button } from './helpers/locators.js';

const bubble = (page, text) => page.getByRole('button', { name: text });
const tick = (page, text, name) => bubble(page, text).getByRole('img', { name, exact: true });
const box = (page) => page.getByRole('textbox', { name: 'Message' });

async function send(page, text) {
  await box(page).fill(text);
  await button(page, 'Send').click();
}

/** A buyer's phone on an empty thread, whose owner is played through the API. */
async function openThread(api, person, options) {
  const phone = await person(options);
  const thread = await startThread(phone.client, await api.signIn());
  await phone.page.goto(`/chat?businessId=${thread.business.id}`);
  await expect(phone.page.getByText('Say hello')).toBeVisible();
  return { ...phone, ...thread };
}

for (const reloads of [false, true]) {
  const title = 'acceptance 9: a message sent offline is pending, then sent, then read';
  test(reloads ? `${title}, across a reload` : title, async ({ api, person }) => {
    const { page, owner, proxy, context } = await openThread(api, person);
    const seller = await person({ client: owner, name: 'Tunde Bello' });
    await seller.page.goto('/chats');
    const texts = ['Are you open today?', 'I need two trays'];

    // Only the API is cut off for a reload, since a phone always has the app's own files.
    proxy.cut();
    await context.setOffline(!reloads);
    for (const text of texts) await send(page, text);
    if (reloads) await page.reload();
    await expect(page.getByRole('heading', { name: 'Ember Kitchen' })).toBeVisible();
    for (const text of texts) await expect(tick(page, text, 'Pending')).toBeVisible();
    expect((await owner.history()).items).toEqual([]);

    proxy.restoreConnection();
    await context.setOffline(false);
    await expect(seller.page.getByRole('tab', { name: 'Chats, 2 new' })).toBeVisible();
    await expect(seller.page.getByRole('img', { name: '2 unread messages' })).toBeVisible();
    for (const text of texts) await expect(tick(page, text, 'Sent')).toBeVisible();

    await seller.page.getByRole('button', { name: 'Ada Obi' }).click();
    for (const text of texts) await expect(tick(page, text, 'Read')).toBeVisible();
    expect((await owner.history()).items.map(({ body }) => body).reverse()).toEqual(texts);
    await button(seller.page, 'Back').click();
    await expect(seller.page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  });
}

test('an opened thread can be listed and read offline after a restart', async ({ api, person }) => {
  const { page, owner, goOffline } = await openThread(api, person);
  await send(page, 'Are you open today?');
  await expect(tick(page, 'Are you open today?', 'Sent')).toBeVisible();
  await owner.say('Until nine');
  await expect(bubble(page, 'Until nine')).toBeVisible();
  // The thread list reloads after a throttle delay.
  await expect.poll(() => page.evaluate(() => localStorage.chatCache)).toContain('"items":[{');

  await goOffline();
  await page.goto('/chats');
  await page.getByRole('button', { name: 'Ember Kitchen' }).click();
  await expect(bubble(page, 'Are you open today?')).toBeVisible();
  await expect(bubble(page, 'Until nine')).toBeVisible();
});

test('a photo survives a failed upload, and gets a reaction by long press', async ({
  api,
  person,
}) => {
  const { id, page, owner, proxy } = await openThread(api, person);
  const seller = await person({ client: owner, name: 'Tunde Bello', hasTouch: true });
  await seller.page.goto(`/chat/${id}`);

  proxy.cut();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await jpeg() });
  await expect(page.getByText('Photo not uploaded')).toBeVisible();
  proxy.restoreConnection();
  await button(page, 'Retry').click();
  await send(page, 'Like this');

  const received = bubble(seller.page, 'Like this');
  await expect(received.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 64);
  const { x, y } = await received.boundingBox();
  const screen = await seller.context.newCDPSession(seller.page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: x + 40, y: y + 20 });
  const heart = seller.page.getByRole('checkbox', { name: 'Heart' });
  await heart.waitFor();
  await touch('touchEnd');
  await expectAccessible(seller.page);
  await heart.click();
  await expect(page.getByRole('img', { name: 'Ember Kitchen reacted with ❤️' })).toBeVisible();
  await expectAccessible(page);
});

test('a block refuses a waiting message, which can be sent once it is lifted', async ({
  api,
  person,
}) => {
  const { page, owner, proxy } = await openThread(api, person);
  proxy.cut();
  await send(page, 'Any discount?');
  await owner.block();
  proxy.restoreConnection();
  await expect(tick(page, 'Any discount?', 'Not sent')).toBeVisible();
  await expect(page.getByText(/one of you has blocked the other/)).toBeVisible();
  await expect(box(page)).toBeHidden();

  await owner.unblock();
  await button(page, 'Send again').click();
  await expect(tick(page, 'Any discount?', 'Sent')).toBeVisible();

  await box(page).fill('Half a thought');
  await button(page, 'Chat options').click();
  await page.getByRole('button', { name: /^Block/ }).click();
  await expect(page.getByText('You blocked Ember Kitchen.')).toBeVisible();
  await expect(owner.say('Yes')).rejects.toMatchObject({ code: 'blocked' });
  await button(page, 'Unblock').click();
  await expect(box(page)).toHaveValue('Half a thought');
});

test('a long thread scrolls back to its first message', async ({ api, person }) => {
  const { page, client } = await person();
  const { owner } = await startThread(client, await api.signIn());
  await Promise.all(Array.from({ length: 120 }, (_, index) => owner.say(`Line ${index + 1}.`)));
  await page.goto('/chats');
  await expect(page.getByRole('img', { name: '120 unread messages' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Ember Kitchen' }).click();
  await bubble(page, 'Line 119.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(bubble(page, 'Line 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(button(page, 'Earlier messages')).toBeHidden();
});
