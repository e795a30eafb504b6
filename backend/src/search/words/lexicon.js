// English and French words as `foldText` leaves them. Both lists apply to every search, since
// people mix the two, so a word that names a thing in either ("can", "car", "son") is in neither.
const list = (text) => text.trim().split(/\s+/);
const phrases = (patterns) => new RegExp(`(?<= )(?:${patterns.join('|')})(?= )`, 'g');

const OBTAIN = '(?:buy|get|find|order|hire|book|purchase|have)';

/** What a shopper says just before naming the thing. */
export const ASKING = phrases([
  '(?:looking|look|searching|search|shopping) for',
  'in (?:need|search) of|interested in',
  `(?:needs?|wants?|would like|i'?d like|looking|trying|where|how) to ${OBTAIN}`,
  `(?:(?:can|could|do) (?:i|we)|(?:i|we) can|wanna|help me) ${OBTAIN}`,
  '(?:do|does) (?:you|anyone|anybody) (?:have|sell|know)',
  'who (?:sells|has|can|does)',
  '(?:show|find|get|give) me',
  "would like|i'd like|needs?|wants?|wanna|seeking",
  '(?<=^ )(?:buy|find|get)',
  '(?:book|hire|order|rent|call|can)(?= (?:an?|some|me|my|the) )',
  'a la recherche|(?:re)?cherch(?:e|ons)|besoin|veux|voudrais|aimerais|souhaite|faut',
  '(?:puis-je |peut-on )?(?:acheter|trouver|commander)|qui vend|avez[- ]vous',
]);

export const FILLER = phrases([
  '(?:close|next) (?:to (?:me|us|here)|by)',
  '(?:in|around) (?:my|the|this) (?:area|neighbou?rhood)',
  'for sale|right (?:now|away)|as soon as possible|thank you',
  'good (?:morning|afternoon|evening)|this (?:morning|afternoon|evening|week|weekend)',
  '(?:can|could) (?:i|you|we|someone|anyone)|(?:i|that|which) can',
  "(?:pres|proche|autour|a cote) (?:de (?:chez )?(?:moi|nous)|d'ici)",
  "s'il (?:vous|te) plait|a proximite|a vendre|dans (?:mon|le) (?:quartier|coin)",
  'tout de suite|des que possible|ce (?:matin|soir)|est-ce|y a-t-il',
]);

/** These start a clause that only says more about the thing: "sofa with ottoman". */
export const LINKS = new Set(
  list(`with without for in on at to by from that which who because but and or near around
        between including under over above behind beside
        avec sans pour dans sur en au aux chez qui que et ou`),
);

/** Prepositions that can precede a location name: "dentist in Lekki". "À" folds to "a". */
export const LOCATION_PREPOSITIONS = {
  en: new Set(list('in at near around from')),
  fr: new Set(list('a chez')),
};

/** Words that form an adjective with a following "in": "built in wardrobe". */
export const COMPOUNDS_WITH_IN = new Set(list('all built clip drop leave plug slide walk'));

export const STOP_WORDS = new Set([
  ...LINKS,
  ...list(`a an the of as if so is are am was were be been do does has have had would could should
    i i'm im i'd i've me my we we're our us you your it its it's this these those there their
    some any something anything someone somebody anyone anybody somewhere anywhere what what's where
    where's when how very really just also only please pls plz kindly hello hey thanks needed wanted
    nearby nearest closest here today tonight tomorrow now asap urgent urgently
    le la les un une des du de d'un d'une je j'ai il nous vous moi mon ma mes notre votre ce cet
    cette ces est sont suis c'est quelqu'un quelque chose tres bonjour bonsoir merci svp stp
    ici pres aujourd'hui demain maintenant`),
]);

/** Tea and gold. */
export const FRENCH_NOUNS = new Set(['the', 'or']);

export const SIGNS_OF_FRENCH = new Set(
  list(`je j'ai un une des du de le la les en au aux et avec sans pour cherche besoin`),
);

/** Materials and rooms describe a thing ("kitchen sink"), unless they stand alone. */
export const WEAK_NOUNS = new Set(
  list(`gold silver bronze brass wood metal steel plastic leather velvet cotton marble bois cuir
    room bedroom bathroom kitchen patio office home`),
);

/** Words that describe a thing, or stand for any thing, and so rarely name what is wanted. */
export const MODIFIERS = new Set(
  list(`black white grey gray red blue green yellow pink purple brown beige navy teal turquoise
    chrome dark small medium large big little mini tall long short wide narrow round square
    double single twin queen king size inch inches cm mm kg ft litre liter
    one two three four five six full half extra up down out off
    new used old cheap affordable best good nice quality fast reliable fresh modern vintage antique
    rustic wooden faux outdoor indoor living
    set sets piece pieces pair pack unit units idea ideas style design item items stuff thing things
    shop shops store stores seller sellers place service services come
    noir noire blanc blanche gris grise rouge bleu bleue vert verte jaune petit petite grand grande
    gros grosse neuf neuve nouveau nouvelle vieux vieille bon bonne beau belle joli jolie meilleur
    pas cher chere occasion lot paire magasin boutique vendeur`),
);
