// Checks the native projects as far as that is possible without Xcode or the Android SDK.
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { PBXFileReference, XcodeProject } from '@bacons/xcode';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { relative } from 'node:path';

import { runReactNativeCli } from './runReactNativeCli';

function listSourceFiles(pathspec: string): string[] {
  const gitArguments = ['ls-files', '--cached', '--others', '--exclude-standard', pathspec];
  return execFileSync('git', gitArguments, { encoding: 'utf8' }).split('\n').filter(existsSync);
}

function checkCodegen() {
  runReactNativeCli(
    'codegen',
    '--path=modules/daysworth-native',
    '--source=library',
    '--outputPath=build/codegen',
  );
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(runReactNativeCli('config'));
  for (const platform of ['ios', 'android']) {
    assert.ok(
      dependencies['daysworth-native']?.platforms[platform],
      `daysworth-native is not autolinked on ${platform}`,
    );
  }
  const { cxxModuleCMakeListsPath } = dependencies['daysworth-native'].platforms.android;
  assert.ok(
    existsSync(cxxModuleCMakeListsPath),
    `cxxModuleCMakeListsPath must name a file, received ${cxxModuleCMakeListsPath}`,
  );
}

function findSyntaxErrors(language: string, pathspec: string): string[] {
  return listSourceFiles(pathspec).flatMap(path =>
    parse(language, readFileSync(path, 'utf8'))
      .root()
      .findAll({ rule: { kind: 'ERROR' } })
      .map(node => `${path}:${node.range().start.line + 1}`),
  );
}

function checkSyntax() {
  registerDynamicLanguage({ kotlin, swift });
  assert.deepEqual(findSyntaxErrors('kotlin', '*.kt'), []);
  assert.deepEqual(findSyntaxErrors('swift', '*.swift'), []);
}

function checkXcodeProject() {
  const project = XcodeProject.open('ios/Daysworth.xcodeproj/project.pbxproj');
  const referencedPaths = [...project.values()]
    .filter(object => PBXFileReference.is(object))
    .filter(reference => reference.props.sourceTree === '<group>')
    .map(reference => relative('.', reference.getRealPath()))
    .filter(path => !path.startsWith('ios/Pods/'));
  for (const path of referencedPaths) {
    assert.ok(existsSync(path), `the Xcode project references ${path}, which does not exist`);
  }
  for (const path of listSourceFiles('ios/*.swift')) {
    assert.ok(referencedPaths.includes(path), `the Xcode project does not reference ${path}`);
  }
}

for (const runCheck of [checkCodegen, checkAutolinking, checkSyntax, checkXcodeProject]) {
  runCheck();
  console.log(`${runCheck.name} passed`);
}
