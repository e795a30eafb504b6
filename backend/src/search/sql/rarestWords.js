// The text index can skip along a few whole terms, but reads every entry under a prefix.
export const MAX_COMPLETIONS = 24;

/** A word that so few listings have is quickest found by reading them all. */
export const RARE_USES = 1500;

/** With so few, it is not even worth asking the index which of them are near. */
export const FEW_USES = 250;

const COUNTLESS = 1e9;

/** The vocabulary's rows for some terms and prefixes. One completion too many shows an overflow. */
export const termsInUse = (terms, prefixes) => `
  SELECT term, uses, item_uses FROM vocabulary WHERE term = ANY (${terms})
  UNION ALL
  SELECT completion.* FROM unnest(${prefixes}) AS prefix, LATERAL (
    SELECT term, uses, item_uses FROM vocabulary
    WHERE term > prefix AND term < prefix || chr(1114111)
    ORDER BY term LIMIT ${MAX_COMPLETIONS + 1}
  ) AS completion`;

/**
 * One row: the most `uses` that a search's words can have together, and the `query` that is worth
 * giving the text index. That is the rarest few words, as the rest are quicker to check afterwards.
 */
export const RAREST_WORDS = `
  SELECT min(uses) AS uses, (
    string_agg('(' || query || ')', '&')
    FILTER (WHERE nth = 1 OR fewest > ${RARE_USES} AND uses < ${COUNTLESS})
  )::tsquery AS query
  FROM (
    SELECT known.*, row_number() OVER by_uses AS nth, first_value(uses) OVER by_uses AS fewest
    FROM json_to_recordset(params.clues) AS clue (terms text[], prefixes text[], query text), LATERAL (
      SELECT CASE WHEN count(*) > ${MAX_COMPLETIONS} THEN ${COUNTLESS}
               ELSE coalesce(sum(uses), 0) END AS uses,
             CASE WHEN count(*) > ${MAX_COMPLETIONS} THEN clue.query
               ELSE string_agg(quote_literal(term), '|') END AS query
      FROM (${termsInUse('clue.terms', 'clue.prefixes')}) AS used
    ) AS known
    WINDOW by_uses AS (ORDER BY uses) ORDER BY uses LIMIT 3
  ) AS rarest`;
