import { startThread } from '../helpers/chat.js';
import { jpeg } from '../helpers/pictures.js';
import { expect, expectAccessible, test } from './helpers/fixtures.js';
import { button } from './helpers/locators.js';

const getBubble = (page, text) => page.getByRole('button', { name: text });
const getTick = (page, text, name) => getBubble(page, text).getByRole('img', { name, exact: true });
const getMessageBox = (page) => page.getByRole('textbox', { name: 'Message' });

async function sendText(page, text) {
  await getMessageBox(page).fill(text);
  await button(page, 'Send').click();
}

async function attachPhoto(page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await jpeg() });
  await expect(page.getByText('Photo ready to send')).toBeVisible();
}

const expectPhotoLoaded = (messageBubble) =>
  expect(messageBubble.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalWidth', 64);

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
    const { page, owner, business, proxy, context } = await openThread(api, person);
    const seller = await person({ client: owner, name: 'Tunde Bello', businessId: business.id });
    await seller.page.goto('/chats');
    const texts = ['Are you open today?', 'I need two trays'];

    // Only the API is cut off for a reload, since a phone always has the app's own files.
    proxy.cut();
    await context.setOffline(!reloads);
    for (const text of texts) await sendText(page, text);
    if (reloads) await page.reload();
    await expect(page.getByRole('heading', { name: 'Ember Kitchen' })).toBeVisible();
    for (const text of texts) await expect(getTick(page, text, 'Pending')).toBeVisible();
    expect((await owner.history()).items).toEqual([]);

    proxy.restoreConnection();
    await context.setOffline(false);
    await expect(seller.page.getByRole('tab', { name: 'Chats, 2 new' })).toBeVisible();
    await expect(seller.page.getByRole('img', { name: '2 unread messages' })).toBeVisible();
    for (const text of texts) await expect(getTick(page, text, 'Sent')).toBeVisible();

    await seller.page.getByRole('button', { name: 'Ada Obi' }).click();
    for (const text of texts) await expect(getTick(page, text, 'Read')).toBeVisible();
    expect((await owner.history()).items.map(({ body }) => body).reverse()).toEqual(texts);
    await button(seller.page, 'Back').click();
    await expect(seller.page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  });
}

test('an opened thread can be listed and read offline after a restart', async ({ api, person }) => {
  const { page, owner, goOffline } = await openThread(api, person);
  await sendText(page, 'Are you open today?');
  await expect(getTick(page, 'Are you open today?', 'Sent')).toBeVisible();
  await owner.say('Until nine');
  await expect(getBubble(page, 'Until nine')).toBeVisible();
  // The thread list reloads after a throttle delay.
  await expect.poll(() => page.evaluate(() => localStorage.chatCache)).toContain('"items":[{');

  await goOffline();
  await page.goto('/chats');
  await page.getByRole('button', { name: 'Ember Kitchen' }).click();
  await expect(getBubble(page, 'Are you open today?')).toBeVisible();
  await expect(getBubble(page, 'Until nine')).toBeVisible();
});

test('a photo sent offline survives a restart, and arrives on reconnect', async ({
  api,
  person,
}) => {
  const { page, owner, proxy } = await openThread(api, person);
  proxy.cut();
  await attachPhoto(page);
  await sendText(page, 'Like this');
  await page.reload();
  await expect(getTick(page, 'Like this', 'Pending')).toBeVisible();
  await expectPhotoLoaded(getBubble(page, 'Like this'));

  proxy.restoreConnection();
  await expect(getTick(page, 'Like this', 'Sent')).toBeVisible();
  const [{ photoUrl }] = (await owner.history()).items;
  expect((await owner.send('get', photoUrl)).status).toBe(200);
});

test('a photo that could not load offline loads when the network returns', async ({
  api,
  person,
}) => {
  const { page, owner, proxy } = await openThread(api, person);
  const { url: photoUrl } = await owner.upload('chat', await jpeg());
  await owner.say('Like this', { photoUrl });
  await expectPhotoLoaded(getBubble(page, 'Like this'));
  proxy.cut();
  await page.reload();
  await expect(getBubble(page, 'Like this')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo' })).toBeHidden();

  proxy.restoreConnection();
  await expectPhotoLoaded(getBubble(page, 'Like this'));
});

test('a photo gets a reaction by long press', async ({ api, person }) => {
  const { id, page, owner } = await openThread(api, person);
  const seller = await person({ client: owner, name: 'Tunde Bello', hasTouch: true });
  await seller.page.goto(`/chat/${id}`);

  await attachPhoto(page);
  await sendText(page, 'Like this');

  const received = getBubble(seller.page, 'Like this');
  await expectPhotoLoaded(received);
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
  await sendText(page, 'Any discount?');
  await owner.block();
  proxy.restoreConnection();
  await expect(getTick(page, 'Any discount?', 'Not sent')).toBeVisible();
  await expect(page.getByText(/one of you has blocked the other/)).toBeVisible();
  await expect(getMessageBox(page)).toBeHidden();

  await owner.unblock();
  await button(page, 'Send again').click();
  await expect(getTick(page, 'Any discount?', 'Sent')).toBeVisible();

  await getMessageBox(page).fill('Half a thought');
  await button(page, 'Chat options').click();
  await button(page, 'Block').click();
  await expect(page.getByText(/ends any live offers/)).toBeVisible();
  await button(page, 'Block').click();
  await expect(page.getByText('You blocked Ember Kitchen.')).toBeVisible();
  await expect(owner.say('Yes')).rejects.toMatchObject({ code: 'blocked' });
  await button(page, 'Unblock').click();
  await expect(getMessageBox(page)).toHaveValue('Half a thought');
});

test('a long thread scrolls back to its first message', async ({ api, person }) => {
  const { page, client } = await person();
  const { owner } = await startThread(client, await api.signIn());
  await Promise.all(Array.from({ length: 120 }, (_, index) => owner.say(`Line ${index + 1}.`)));
  await page.goto('/chats');
  await expect(page.getByRole('img', { name: '120 unread messages' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Ember Kitchen' }).click();
  await getBubble(page, 'Line 119.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getBubble(page, 'Line 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(button(page, 'Earlier messages')).toBeHidden();
});
