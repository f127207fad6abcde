import { strFromU8, strToU8 } from 'fflate';

const folderOf = path => path.slice(0, path.lastIndexOf('/'));

/**
 * A disk in memory, as strict as the stricter phone: a file needs its folder, and a copy or a move
 * needs a free name. `contents` maps each path to its bytes, and `onChange` hears of every write.
 */
export const createFakeFiles = ({ root = '/phone', onChange = () => {} } = {}) => {
  const documentsPath = `${root}/documents`;
  const cachePath = `${root}/cache`;
  const contents = new Map();
  const folders = new Set([documentsPath, cachePath]);
  const pathsIn = folder => [...contents.keys()].filter(path => path.startsWith(`${folder}/`));

  const read = path => {
    if (!contents.has(path)) throw new Error(`ENOENT: ${path}`);
    return contents.get(path);
  };
  const write = async (path, bytes) => {
    if (!folders.has(folderOf(path))) throw new Error(`ENOENT: ${folderOf(path)}`);
    await onChange(path, bytes);
    contents.set(path, bytes);
  };
  const copy = async (from, to) => {
    if (contents.has(to)) throw new Error(`EEXIST: ${to}`);
    await write(to, read(from));
  };
  const remove = async path => {
    const paths = contents.has(path) ? [path] : pathsIn(path);
    paths.forEach(each => contents.delete(each));
    folders.delete(path);
    await Promise.all(paths.map(each => onChange(each, null)));
  };
  const move = (from, to) => copy(from, to).then(() => remove(from));
  const makeFolder = async path => {
    folders.add(path);
    if (path !== '') await makeFolder(folderOf(path));
  };

  return {
    documentsPath,
    cachePath,
    uriOf: path => `file://${path}`,
    makeFolder,
    copy,
    move,
    receive: move,
    readText: async path => strFromU8(read(path)),
    writeText: (path, text) => write(path, strToU8(text)),
    list: async folder => pathsIn(folder).map(path => path.slice(folder.length + 1)),
    remove,

    /** For the other fakes and for tests, which reach the disk as native code would. */
    disk: {
      contents,
      pathsIn,
      read,
      put: (path, bytes) => makeFolder(folderOf(path)).then(() => write(path, bytes)),
    },
  };
};
