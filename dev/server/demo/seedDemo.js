import {
  findOrCreateUser,
  setReviewer,
  updateProfile,
} from '@askaround/backend/src/accounts/users.js';
import { cleanContent } from '@askaround/backend/src/media/content.js';
import { requireOwnUploads, storeUpload } from '@askaround/backend/src/media/uploads.js';
import { loadCatalogue } from '../catalogue/loadCatalogue.js';
import { addActivity } from './activity/index.js';
import { draw } from './drawings/index.js';
import { demoMarket } from './market/index.js';

const PEOPLE = {
  'buyer@example.test': 'Amara Okafor',
  'owner@example.test': 'Tunde Afolabi',
  'courier@example.test': 'Sani Garba',
  'reviewer@example.test': 'Ngozi Eze',
  'neighbour@example.test': 'Kemi Lawal',
};

async function addPeople(db) {
  for (const [email, name] of Object.entries(PEOPLE)) {
    await updateProfile(db, await findOrCreateUser(db, email), { name });
  }
  await setReviewer(db, 'reviewer@example.test', true);
}

async function addPhotos(db, settings, market) {
  const pictured = market.flatMap(({ ownerEmail, products }) =>
    products.filter((product) => product.drawing).map((product) => ({ ownerEmail, product })),
  );
  const contents = await Promise.all(
    pictured.map(async ({ product }, turn) =>
      cleanContent(await draw(product.drawing, turn), 'listing'),
    ),
  );
  for (const [turn, { ownerEmail, product }] of pictured.entries()) {
    const user = { id: await findOrCreateUser(db, ownerEmail) };
    const { url } = await storeUpload({ db, settings, user }, 'listing', contents[turn]);
    product.photos = [url];
    await requireOwnUploads({ db, user }, product.photos, 'listing');
  }
}

// A mark of its own, so that the demo doesn't come back after someone deletes a part of it.
async function claimFirstRun(db) {
  await db.rows('CREATE TABLE IF NOT EXISTS demo_added (added boolean PRIMARY KEY)');
  return db.row('INSERT INTO demo_added VALUES (true) ON CONFLICT DO NOTHING RETURNING added');
}

/** Adds the demo, once, to a running API: its services and its `url`. Says whether it did. */
export async function seedDemo(api) {
  const { settings } = api;
  const market = demoMarket();
  const isFirstRun = await api.db.transaction(async (db) => {
    if (!(await claimFirstRun(db))) return false;
    await addPeople(db);
    await addPhotos(db, settings, market);
    await loadCatalogue(db, market, { currency: settings.CURRENCY });
    return true;
  });
  if (isFirstRun) await addActivity(api, market);
  return isFirstRun;
}
