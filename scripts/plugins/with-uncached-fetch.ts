import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const FIRST_STATEMENT = '    let delegate = ReactNativeDelegate()\n';

const UNCACHED_FETCH = `    ExpoFetchCustomExtension.setCustomURLSessionConfigurationProvider {
      let configuration = URLSessionConfiguration.ephemeral
      configuration.urlCache = nil
      return configuration
    }
`;

/**
 * On iOS, Expo's fetch uses the default session, whose disk cache could keep
 * stop codes, replies and the key. This gives it a session that keeps nothing.
 */
const withUncachedFetch: ConfigPlugin = (config) =>
  withAppDelegate(config, (project) => {
    const { contents } = project.modResults;
    if (!contents.includes(FIRST_STATEMENT)) {
      throw new Error(`Expo's AppDelegate has changed: update ${__filename}.`);
    }
    // A second prebuild finds the lines already there.
    project.modResults.contents = contents
      .replace(UNCACHED_FETCH, '')
      .replace(FIRST_STATEMENT, UNCACHED_FETCH + FIRST_STATEMENT);
    return project;
  });

export default withUncachedFetch;
