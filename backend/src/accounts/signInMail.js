const MESSAGES = {
  en: ({ code, minutes, backupCode }) => ({
    subject: 'Your Askaround sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `It works once, for ${minutes} minutes. If it is refused, enter this backup code instead, ` +
        'which works for an hour:',
      backupCode,
      'Share these codes with nobody. If you did not ask for them, ignore this email.',
    ].join('\n\n'),
  }),
  fr: ({ code, minutes, backupCode }) => ({
    subject: 'Votre code de connexion Askaround',
    text: [
      `Votre code de connexion est ${code}`,
      `Il est valable une fois, pendant ${minutes} minutes. S’il est refusé, saisissez plutôt ce ` +
        'code de secours, valable une heure :',
      backupCode,
      'Ne communiquez ces codes à personne. Si vous ne les avez pas demandés, ignorez cet e-mail.',
    ].join('\n\n'),
  }),
};

export const composeSignInMail = (language, { backupCode, ...values }) =>
  MESSAGES[language]({ ...values, backupCode: backupCode.match(/\d{4}/g).join(' ') });
