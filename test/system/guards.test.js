import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '../helpers/api.js';
import { ACTIONS, CALLS, makeCall, marketsOn } from '../helpers/callTable.js';
import { PRIVATE } from '../helpers/market.js';

const api = await startTestApi();
after(api.close);
const marketFor = marketsOn(api);

const isTurnedAway = ({ status, text }) =>
  [401, 403, 404].includes(status) || text.includes('not_your_upload');

test('every route and socket event is in the table', () => {
  assert.deepEqual(Object.keys(CALLS).sort(), Object.keys(ACTIONS).sort());
});

for (const [name, { access, actor, sample }] of Object.entries(CALLS)) {
  test(`${name}: ${access === 'concerned' ? `the ${actor}, and no outsider` : access}`, async () => {
    const market = await marketFor(name);
    const callAs = (client) => makeCall(client, name, sample(market));

    const signedOut = await callAs(api.stranger);
    assert.equal(signedOut.status === 401, access !== 'anyone', signedOut.text);

    const outsider = await callAs(await api.signIn());
    assert.equal(isTurnedAway(outsider), access === 'concerned', outsider.text);
    const { buyer, owner, docUrls, token } = market;
    for (const secret of [
      PRIVATE,
      buyer.user.id,
      buyer.user.email,
      owner.user.email,
      docUrls[0],
      token,
    ]) {
      assert.ok(!outsider.text.includes(secret), `${secret} leaked in ${outsider.text}`);
    }

    // Shows that the outsider was refused for who they are, and not for a faulty sample.
    const rightful = await callAs(market[actor]);
    assert.ok(
      !isTurnedAway(rightful) && !/invalid_input|server_fault/.test(rightful.text),
      rightful.text,
    );
  });
}
