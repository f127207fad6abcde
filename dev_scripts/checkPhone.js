/** Everything about the phone builds that can be checked with no Apple or Android SDK. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { dependencies } = require('../package.json');
const { findNativeProblems } = require('./nativeChecks');

const ROOT = path.dirname(__dirname);
const OUT = fs.mkdtempSync(path.join(os.tmpdir(), 'todo-a-mano-'));
const PLATFORMS = ['ios', 'android'];

/** The library that each platform must leave unlinked, because it cannot schedule alerts there. */
const UNLINKED = { ios: 'react-native-notify-kit', android: 'react-native-notifications' };

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const inPackage = (name, ...parts) => path.join(ROOT, 'node_modules', name, ...parts);

const run = (file, args) =>
  execFileSync(file, args, { cwd: ROOT, encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 26 });

const reactNative = (...args) =>
  run(process.execPath, [inPackage('react-native', 'cli.js'), ...args]);

/** Makes the release bundle, compiles it, and returns the files that went into it. */
const buildBundle = platform => {
  const bundle = path.join(OUT, `${platform}.js`);
  const options = {
    platform,
    dev: false,
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': `${bundle}.map`,
  };
  reactNative('bundle', ...Object.entries(options).map(([name, value]) => `--${name}=${value}`));

  const hermesc = inPackage('hermes-compiler', 'hermesc', HERMESC[process.platform]);
  run(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);

  const { sources } = JSON.parse(fs.readFileSync(`${bundle}.map`));
  return sources.map(source => path.relative(ROOT, source).replaceAll(path.sep, '/'));
};

const bundleProblems = platform => {
  const sources = buildBundle(platform);
  const adapters = fs
    .readdirSync(path.join(ROOT, 'src/device'))
    .filter(file => new RegExp(`^\\w+(\\.${platform})?\\.js$`).test(file))
    .map(file => `src/device/${file}`);
  const stray = new RegExp(`^(dev|test|node_modules/(react-native-web|${UNLINKED[platform]}))/`);

  return [
    ...adapters.filter(file => !sources.includes(file)).map(file => `It lacks ${file}.`),
    ...sources.filter(file => stray.test(file)).map(file => `It holds ${file}.`),
  ];
};

const linkingProblems = platform => {
  const linked = JSON.parse(reactNative('config', '--platform', platform)).dependencies;
  const isNative = name => fs.readdirSync(inPackage(name)).some(file => file.endsWith('.podspec'));
  const isLinked = name => Boolean(linked[name]?.platforms[platform]);

  return Object.keys(dependencies)
    .filter(name => name !== 'react-native' && isNative(name))
    .filter(name => isLinked(name) === (name === UNLINKED[platform]))
    .map(name => `${name} ${isLinked(name) ? 'must not be' : 'is not'} linked.`);
};

const codegenProblems = platform => {
  const output = path.join(OUT, `codegen-${platform}`);
  reactNative('codegen', '--platform', platform, '--outputPath', output);
  const generated = fs.readdirSync(output, { recursive: true }).join();

  return Object.keys(dependencies)
    .filter(name => name !== UNLINKED[platform])
    .map(name => JSON.parse(fs.readFileSync(inPackage(name, 'package.json'))).codegenConfig?.name)
    .filter(spec => spec && !generated.includes(spec))
    .map(spec => `Nothing was generated for ${spec}.`);
};

const CHECKS = [
  ['native projects', () => findNativeProblems(ROOT)],
  ...PLATFORMS.flatMap(platform => [
    [`${platform} autolinking`, () => linkingProblems(platform)],
    [`${platform} codegen`, () => codegenProblems(platform)],
    [`${platform} release bundle, compiled by hermesc`, () => bundleProblems(platform)],
  ]),
];

try {
  CHECKS.forEach(([name, findProblems]) => {
    const problems = findProblems();
    console.info([`${problems.length === 0 ? 'ok' : 'FAILED'}: ${name}`, ...problems].join('\n  '));
    if (problems.length > 0) process.exitCode = 1;
  });
} finally {
  fs.rmSync(OUT, { recursive: true });
}
