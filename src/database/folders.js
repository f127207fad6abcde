/** Records hold a file's name only, because the app's folder changes with updates and phones. */
export const foldersOf = ({ documentsPath, cachePath }) => ({
  attachments: `${documentsPath}/attachments`,
  /** PDFs and zips on their way to another app. Android shares only from the cache. */
  shared: `${cachePath}/shared`,
  /** A backup while it is being packed or unpacked, and a voice note while it is being recorded. */
  work: `${cachePath}/work`,
});

export const attachmentPath = (files, name) => `${foldersOf(files).attachments}/${name}`;

export const emptyFolder = async (files, folder) => {
  await files.remove(folder);
  await files.makeFolder(folder);
};
