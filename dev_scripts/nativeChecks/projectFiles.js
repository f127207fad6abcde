const fs = require('node:fs');
const path = require('node:path');

const { XMLParser } = require('fast-xml-parser');
const plist = require('plist');
const xcode = require('xcode');

const COMMENT_LINE = /^\s*(\/\/|# ).*$/gm;

/** Every element becomes a list, and attributes lose their `android:` or `tools:` prefix. */
const xmlParser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: (name, location, isLeaf, isAttribute) => !isAttribute,
  removeNSPrefix: true,
});

/** Readers for each kind of file, which take a path from the project's root. */
const projectFiles = root => {
  const locate = file => path.join(root, file);
  const text = file => fs.readFileSync(locate(file), 'utf8');

  return {
    exists: file => fs.existsSync(locate(file)),
    bytes: file => fs.readFileSync(locate(file)),
    code: file => text(file).replace(COMMENT_LINE, ''),
    json: file => JSON.parse(text(file)),
    plist: file => plist.parse(text(file)),
    xml: file => xmlParser.parse(text(file), true),
    xcodeProject: file => xcode.project(locate(file)).parseSync().hash.project.objects,
  };
};

module.exports = { projectFiles };
