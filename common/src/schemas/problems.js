const formatCount = (number, language) => Number(number).toLocaleString(language);

const WORDING = {
  en: {
    required: () => 'This is required.',
    invalid: () => 'This is not valid.',
    number: () => 'Enter a number.',
    int: () => 'Enter a whole number.',
    email: () => 'Enter an email address like name@example.com.',
    date: () => 'Write a date as YYYY-MM-DD, like 2030-01-31.',
    unknownKeys: (keys) => `These names are not known: ${keys}.`,
    choice: (values) => `Choose one of: ${values}.`,
    too_small_string: (n) => `Write at least ${n} characters.`,
    too_big_string: (n) => `Keep it to ${n} characters or fewer.`,
    too_small_array: (n) => `Choose at least ${n}.`,
    too_big_array: (n) => `Choose no more than ${n}.`,
    too_small_number: (n) => `Enter ${n} or more.`,
    too_big_number: (n) => `Enter ${n} or less.`,
  },
  fr: {
    required: () => 'Ce champ est obligatoire.',
    invalid: () => 'Cette valeur n’est pas valide.',
    number: () => 'Saisissez un nombre.',
    int: () => 'Saisissez un nombre entier.',
    email: () => 'Saisissez une adresse e-mail comme nom@exemple.com.',
    date: () => 'Écrivez la date au format AAAA-MM-JJ, comme 2030-01-31.',
    unknownKeys: (keys) => `Ces noms sont inconnus : ${keys}.`,
    choice: (values) => `Choisissez parmi : ${values}.`,
    too_small_string: (n) => `Écrivez au moins ${n} caractères.`,
    too_big_string: (n) => `Ne dépassez pas ${n} caractères.`,
    too_small_array: (n) => `Choisissez-en au moins ${n}.`,
    too_big_array: (n) => `Choisissez-en ${n} au plus.`,
    too_small_number: (n) => `Saisissez ${n} ou plus.`,
    too_big_number: (n) => `Saisissez ${n} ou moins.`,
  },
};

function formatIssue(issue, language) {
  const messages = WORDING[language];
  if (issue.params?.[language]) return issue.params[language];
  if (issue.input == null || issue.input === '') return messages.required();
  if (issue.code === 'too_small' || issue.code === 'too_big') {
    const sentence = messages[`${issue.code}_${issue.origin}`] ?? messages[`${issue.code}_number`];
    return sentence(formatCount(issue.minimum ?? issue.maximum, language));
  }
  if (issue.code === 'invalid_value') return messages.choice(issue.values.join(', '));
  if (issue.code === 'unrecognized_keys') return messages.unknownKeys(issue.keys.join(', '));
  return (messages[issue.expected] ?? messages[issue.format] ?? messages.invalid)();
}

/**
 * Parse options that word each problem for people: `schema.safeParse(value, inLanguage('fr'))`.
 * A rule of our own carries its sentences: `.refine(check, { params: { en, fr } })`.
 */
export const inLanguage = (language) => ({ error: (issue) => formatIssue(issue, language) });
