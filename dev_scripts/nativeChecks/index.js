const { checkAndroidBuild } = require('./androidBuild');
const { checkAndroidManifest } = require('./androidManifest');
const { checkAndroidPermissions } = require('./androidPermissions');
const { checkIosInfo } = require('./iosInfo');
const { checkIosProject } = require('./iosProject');
const { checkPictures } = require('./pictures');
const { projectFiles } = require('./projectFiles');
const { checkSources } = require('./sources');

/** Each check returns pairs: whether something is in place, and what to say when it is not. */
const CHECKS = [
  checkIosInfo,
  checkIosProject,
  checkAndroidManifest,
  checkAndroidPermissions,
  checkAndroidBuild,
  checkSources,
  checkPictures,
];

const problemsOf = (check, files) => {
  try {
    return check(files)
      .filter(([isInPlace]) => !isInPlace)
      .map(([, problem]) => problem);
  } catch (error) {
    return [`A native file could not be read: ${error.message}`];
  }
};

/** What the iOS and Android projects under `root` lack, in plain English. It compiles nothing. */
const findNativeProblems = root => CHECKS.flatMap(check => problemsOf(check, projectFiles(root)));

module.exports = { findNativeProblems };
