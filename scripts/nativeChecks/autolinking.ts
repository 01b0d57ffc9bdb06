import {listNativePackages} from './nativePackages';
import {runReactNativeScript} from './runCommand';

const PLATFORMS = ['android', 'ios'] as const;

/** The output of `react-native config`, which Gradle and CocoaPods read. */
interface AutolinkingConfig {
  dependencies: Record<string, {platforms: {android: object | null; ios: object | null}}>;
}

export function findUnlinkedPackages(packageNames: string[], config: AutolinkingConfig): string[] {
  return packageNames.flatMap(name =>
    PLATFORMS.filter(platform => !config.dependencies[name]?.platforms[platform]).map(
      platform => `${name} is not autolinked on ${platform}`,
    ),
  );
}

export function checkAutolinking(projectDirectory: string): string[] {
  const config = JSON.parse(runReactNativeScript('cli.js', ['config'], projectDirectory));
  const packageNames = listNativePackages(projectDirectory).map(({name}) => name);
  return findUnlinkedPackages(packageNames, config);
}
