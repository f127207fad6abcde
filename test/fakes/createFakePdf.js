/** With no PDF engine at hand, the "PDF" holds the HTML that it would be printed from. */
export const createFakePdf = files => ({
  create: async html => {
    const path = `${files.cachePath}/documento.pdf`;
    await files.writeText(path, html);
    return path;
  },
});
