/** The path of a file:// URL. Android's content:// addresses are left as they are. */
export const pathOf = url =>
  url.startsWith('file://') ? decodeURIComponent(url.slice('file://'.length)) : url;
