import { buildLevels, interpretQuery } from '@askaround/backend/src/search/words/index.js';

const MATCHING_ITEMS = `
  SELECT products.id FROM products JOIN businesses ON businesses.id = business_id
  WHERE ($1::tsquery IS NULL OR title_terms @@ $1)
    AND ($2::tsquery IS NULL OR products.description_terms @@ $2)
    AND ($3::tsquery IS NULL OR businesses.terms @@ $3)`;

const MATCHING_SELLERS = 'SELECT id FROM businesses WHERE $1::tsquery IS NULL OR terms @@ $1';

/**
 * Maps each product and business to the first match level of `query.q` that selects it, up to
 * `maxLevel`. It uses the product's word analysis, but none of its search statements.
 */
export async function readMatchLevels(db, query, maxLevel = Infinity) {
  if (!query.q) return { levels: [{}] };
  const radiusM = query.radiusKm * 1000;
  const { interpretation } = await interpretQuery(db, { language: 'en', ...query, radiusM });
  const { levels } = buildLevels(interpretation);

  const levelById = new Map();
  for (const [level, { item, seller }] of levels.slice(0, maxLevel + 1).entries()) {
    const itemValues = item && [item.title, item.description, item.seller];
    const items = item ? await db.rows(MATCHING_ITEMS, itemValues) : [];
    const sellers = seller ? await db.rows(MATCHING_SELLERS, [seller.terms]) : [];
    for (const { id } of items.concat(sellers)) levelById.set(id, levelById.get(id) ?? level);
  }
  return { levels, levelById };
}
