import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Android's default of 6 MB is too small for the upload ledger and the offline albums. */
const MAX_DATABASE_MEGABYTES = 256;
const EXTRACTION_RULES_NAME = 'data_extraction_rules';
const ANDROID_DATA_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** Unsent shots and picked files wait in the document directory. No library can set this flag. */
const DOCUMENT_EXCLUSION_SWIFT = `    var documentDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(resourceValues)`;

const withoutIosDocumentBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-documents-from-backup',
      src: mod.modResults.contents,
      newSrc: DOCUMENT_EXCLUSION_SWIFT,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

const withoutIosDatabaseBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return mod;
  });

/** From Android 12, `allowBackup: false` no longer covers a transfer to a new phone. */
const withExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const rules = {
        exclude: ANDROID_DATA_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })),
      };
      await XML.writeXMLAsync({
        path: `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml/${EXTRACTION_RULES_NAME}.xml`,
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      });
      return mod;
    },
  ]);

const withExtractionRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${EXTRACTION_RULES_NAME}`;
    return mod;
  });

const withAndroidDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(MAX_DATABASE_MEGABYTES),
    );
    return mod;
  });

/** Sizes the app's storage, and keeps it, face data included, out of backups and phone transfers. */
const withDeviceOnlyStorage: ConfigPlugin = (config) =>
  withPlugins(config, [
    withoutIosDocumentBackup,
    withoutIosDatabaseBackup,
    withExtractionRulesFile,
    withExtractionRulesAttribute,
    withAndroidDatabaseSize,
  ]);

export default withDeviceOnlyStorage;
