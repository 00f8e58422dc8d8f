import plist from 'plist';
import { links } from '../../../release.config.json';
import { findInSources, readProjectFile } from './projectFiles';

describe('iOS', () => {
  const info = plist.parse(readProjectFile('ios/Gallabahi/Info.plist'));
  const project = readProjectFile('ios/Gallabahi.xcodeproj/project.pbxproj');

  test('the scene manifest names a delegate that the target compiles', () => {
    const [configuration] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [, className] = configuration.UISceneDelegateClassName.split('.');

    expect(readProjectFile(`ios/Gallabahi/${className}.swift`)).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
    expect(project).toContain(`/* ${className}.swift in Sources */,`);
  });

  test('the Podfile and the Xcode project have one deployment target', () => {
    const [, podfileTarget] = /^deployment_target = '(.+)'/m.exec(
      readProjectFile('ios/Podfile'),
    );
    const projectTargets = project.match(/(?<=DEPLOYMENT_TARGET = )[\d.]+/g);

    expect(new Set(projectTargets)).toEqual(new Set([podfileTarget]));
  });

  test('the schemes passed to canOpenURL are declared', () => {
    expect(info.LSApplicationQueriesSchemes).toEqual(
      expect.arrayContaining(['tel', 'whatsapp']),
    );
  });

  test("the URL session's timeout exceeds every Cloud Function's", () => {
    const [, sessionTimeoutSeconds] = /requestTimeoutSeconds.* = (\d+)/.exec(
      readProjectFile('ios/Gallabahi/AppDelegate.swift'),
    );
    const functionTimeoutsSeconds = findInSources(
      /timeoutSeconds: (\d+)/g,
      'functions/src',
    ).flat();

    expect(functionTimeoutsSeconds).not.toEqual([]);
    expect(Number(sessionTimeoutSeconds)).toBeGreaterThan(
      Math.max(...functionTimeoutsSeconds),
    );
  });

  test.each([
    'Name',
    'EmailAddress',
    'PhoneNumber',
    'PhysicalAddress',
    'Contacts',
    'UserID',
    'PurchaseHistory',
    'OtherFinancialInfo',
    'OtherUserContent',
    'PhotosorVideos',
  ])('the privacy manifest declares %s as linked to the user', dataType => {
    const manifest = plist.parse(
      readProjectFile('ios/Gallabahi/PrivacyInfo.xcprivacy'),
    );

    expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
      }),
    );
  });
});

describe('Android', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  test('the activity is locked to portrait', () => {
    expect(manifest).toContain('android:screenOrientation="portrait"');
  });

  test('the system keyboard stays hidden on return to the app', () => {
    expect(manifest).toMatch(/windowSoftInputMode="[^"]*stateAlwaysHidden/);
  });
});

test.each(Object.entries(links))(
  'the %s link is unset, or an https or mailto URL',
  (_name, url) => {
    expect([null, 'https:', 'mailto:']).toContain(url && new URL(url).protocol);
  },
);
