/** A browser cannot recognise a saved file without a server, and the preview invents no words. */
export const transcriber = {
  isAvailable: async () => false,
};
