import { logHandOff } from '../phoneState';
import { files } from './files';

export const sharing = {
  /** The share sheet is a download. A PDF comes as the HTML that a phone would print it from. */
  shareFile: async path => {
    const name = path.split('/').at(-1);
    const link = { href: files.uriOf(path), download: name.replace(/\.pdf$/, '.html') };
    Object.assign(document.createElement('a'), link).click();
    logHandOff(`Shared ${name}`);
    return true;
  },
  shareText: async text => logHandOff(`Shared text:\n${text}`),
};
