import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { branch, loadShops, ORIGIN, product, shop } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import fc from 'fast-check';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();

/** A business with a near and a far branch, both selling one boosted product. */
async function createChain() {
  const [near, far] = [branch(100), branch(900)];
  const [line] = await loadShops(
    api,
    shop('Chain', { branches: [near, far], products: [product('Rice', { boosted: true })] }),
  );
  const owner = await api.signIn(line.ownerEmail);
  const productId = line.products[0].id;
  const [businessPath, productPath] = [`/businesses/${line.id}`, `/products/${productId}`];
  return {
    near,
    far,
    owner,
    productId,
    businessPath,
    productPath,
    closeBranch: ({ id }, closedUntil = '2099-01-01') =>
      owner.patch(`/branches/${id}`, { closedUntil }),
    setSoldOut: ({ id }, soldOut = true) =>
      owner.put(`${productPath}/sold-out`, { branchId: id, soldOut }),
    async listDependentBoosts({ id }) {
      const { boosts } = await owner.get(`/branches/${id}/removal`);
      return boosts.items.map(({ title }) => title);
    },
  };
}

const getDistance = async (path, query) =>
  (await buyer.get(path, { ...ORIGIN, ...query })).distanceM;

test('a business is shown from its next nearest branch while the nearest is closed', async () => {
  const { near, businessPath, closeBranch } = await createChain();
  await closeBranch(near);
  assert.equal(await getDistance(businessPath), 900);
});

test('a closed branch can still be looked at on its business’s page', async () => {
  const { near, businessPath, closeBranch } = await createChain();
  await closeBranch(near);
  assert.equal(await getDistance(businessPath, { branchId: near.id }), 100);
});

test('a closure whose date has come has no effect', async () => {
  const { near, productPath, closeBranch } = await createChain();
  await closeBranch(near, new Date().toISOString().slice(0, 10));
  assert.equal(await getDistance(productPath), 100);
});

test('a product that is sold out at the requested branch is shown from the next nearest', async () => {
  const { near, productPath, setSoldOut } = await createChain();
  await setSoldOut(near);
  assert.equal(await getDistance(productPath, { branchId: near.id }), 900);
});

test('a product that is sold out at one branch is still sold at every branch', async () => {
  const { near, owner, productPath } = await createChain();
  const saved = await owner.patch(productPath, { soldOutBranchIds: [near.id] });
  assert.deepEqual([saved.branchIds, saved.soldOutBranchIds], [null, [near.id]]);
});

test('concurrent sold-out marks at two branches are both kept', async () => {
  const { near, far, owner, productPath, setSoldOut } = await createChain();
  await Promise.all([setSoldOut(near), setSoldOut(far)]);
  assert.equal((await owner.get(productPath)).hiddenBecause, 'sold_out');
});

test('a new branch does not inherit the sold-out mark of a removed one', async () => {
  const { near, owner, businessPath, productPath, setSoldOut } = await createChain();
  await setSoldOut(near);
  await owner.delete(`/branches/${near.id}`);
  await owner.post(`${businessPath}/branches`, branch(300));
  assert.equal(await getDistance(productPath), 300);
});

test('another business’s branch can’t be marked sold out', async () => {
  const [chain, other] = [await createChain(), await createChain()];
  await assertApiError(chain.setSoldOut(other.near), 'not_found');
  await assertApiError(
    chain.owner.patch(chain.productPath, { soldOutBranchIds: [other.near.id] }),
    'unknown_branch',
  );
});

test('the full list of a product’s branches says where it is sold out', async () => {
  const { near, productId, businessPath, setSoldOut } = await createChain();
  await setSoldOut(near);
  const { items } = await buyer.get(`${businessPath}/branches`, {
    ...ORIGIN,
    productId,
    includeUnavailable: true,
  });
  assert.deepEqual(
    items.map(({ soldOut }) => soldOut),
    [true, false],
  );
});

test('a boost depends on no branch while two take orders for its product', async () => {
  const { near, listDependentBoosts } = await createChain();
  assert.deepEqual(await listDependentBoosts(near), []);
});

for (const action of ['closeBranch', 'setSoldOut']) {
  test(`after ${action}, a boost depends on the remaining branch only`, async () => {
    const chain = await createChain();
    await chain[action](chain.far);
    assert.deepEqual(await chain.listDependentBoosts(chain.near), ['Rice']);
    assert.deepEqual(await chain.listDependentBoosts(chain.far), []);
  });
}

test('after any changes, a product’s page and branch list agree on where it is available', async () => {
  const step = fc.record({
    kind: fc.constantFrom('closed', 'soldOut', 'sells'),
    index: fc.nat(1),
    value: fc.boolean(),
  });

  async function assertAgreement(steps) {
    const { near, far, owner, productId, businessPath, productPath, ...chain } =
      await createChain();
    const model = [near, far].map(({ id }) => ({ id, sells: true, closed: false, soldOut: false }));
    const listIds = (predicate) => model.filter(predicate).map(({ id }) => id);

    for (const { kind, index, value } of steps) {
      const changed = Object.assign(model[index], { [kind]: value });
      changed.soldOut &&= changed.sells;
      if (kind === 'closed') await chain.closeBranch(changed, value ? '2099-01-01' : null);
      if (kind === 'soldOut' && changed.sells) await chain.setSoldOut(changed, value);
      if (kind === 'sells')
        await owner.patch(productPath, { branchIds: listIds(({ sells }) => sells) });

      const expectedIds = listIds(({ sells, closed, soldOut }) => sells && !closed && !soldOut);
      const { items } = await owner.get(`${businessPath}/branches`, { ...ORIGIN, productId });
      const view = await owner.get(productPath, ORIGIN);
      assert.deepEqual(
        items.map(({ id }) => id),
        expectedIds,
      );
      assert.equal(view.availableBranchCount, expectedIds.length);
      assert.equal(view.available ? view.branch.id : undefined, expectedIds[0]);
    }
  }
  const runs = fc.array(step, { minLength: 8, maxLength: 12 });
  await fc.assert(fc.asyncProperty(runs, assertAgreement), { seed: 14, numRuns: 10 });
});
