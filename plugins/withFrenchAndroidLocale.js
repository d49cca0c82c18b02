const { withMainActivity } = require("expo/config-plugins");

// Android's pickers follow the activity's locale, which is the phone's unless it is overridden.
const LOCALE_OVERRIDE = `
  override fun attachBaseContext(newBase: android.content.Context) {
    val localeOverride = android.content.res.Configuration()
    localeOverride.fontScale = 0f // Leaves the system's font scale in effect.
    localeOverride.setLocale(java.util.Locale.FRANCE)
    super.attachBaseContext(newBase.createConfigurationContext(localeOverride))
  }
`;
const CLASS_OPENING = "class MainActivity : ReactActivity() {";

module.exports = function withFrenchAndroidLocale(config) {
  return withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(CLASS_OPENING)) {
      throw new Error(`MainActivity does not contain "${CLASS_OPENING}"`);
    }
    if (!contents.includes(LOCALE_OVERRIDE)) {
      modConfig.modResults.contents = contents.replace(
        CLASS_OPENING,
        CLASS_OPENING + LOCALE_OVERRIDE,
      );
    }
    return modConfig;
  });
};
