export const LANGUAGES = ['en', 'fr'];
