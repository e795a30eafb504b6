// Gradle and Xcode bundle a release with `expo export:embed --dev false`, and `expo run` bundles one
// ahead of them. Expo gives the app config no other way to tell these from `expo export`.
const NATIVE_RELEASE_COMMANDS = [
  /\bexport:embed\b.* --dev[ =]false\b/,
  /\brun[: ]android\b.* --variant[ =]\w*release\b/i,
  /\brun[: ]ios\b.* --configuration[ =]release\b/i,
];

const isHttpsUrl = (text) => URL.canParse(text) && new URL(text).protocol === 'https:';

/** Throws if `argv` makes a native release build and `env` has no https API address for it. */
function checkReleaseSettings({ argv, env }) {
  const isNativeRelease = NATIVE_RELEASE_COMMANDS.some((command) => command.test(argv.join(' ')));
  const apiUrl = env.EXPO_PUBLIC_API_URL;
  if (isNativeRelease && !isHttpsUrl(apiUrl)) {
    throw new Error(
      `A release build needs an https URL in EXPO_PUBLIC_API_URL, but it is ${apiUrl ? `"${apiUrl}"` : 'not set'}.`,
    );
  }
}

module.exports = { checkReleaseSettings };
