import { foldersOf } from '../database/folders';

/** The PDF gets a name that its reader will understand, in the one folder that can be shared. */
const pdf =
  (html, name) =>
  async (dispatch, getState, { device }) => {
    const { files, sharing } = device;
    const { shared } = foldersOf(files);
    const path = `${shared}/${name}.pdf`;
    await files.makeFolder(shared);
    await files.remove(path);
    await files.move(await device.pdf.create(html), path);
    await sharing.shareFile(path, 'application/pdf');
  };

export const ShareActions = { pdf };
