import { weakMapMemoize } from '@reduxjs/toolkit';

import { createFakeFiles } from '../../test/fakes/createFakeFiles';
import { needFreeSpace } from './storage';

const CACHE_NAME = 'files';

/** The app's documents are copied to the browser's Cache Storage, so they outlive a reload. */
const keep = async (path, bytes) => {
  if (bytes) needFreeSpace();
  if (!path.startsWith(fake.documentsPath)) return;
  const cache = await caches.open(CACHE_NAME);
  await (bytes ? cache.put(path, new Response(bytes)) : cache.delete(path));
};

const fake = createFakeFiles({ onChange: keep });

const urlOf = weakMapMemoize(bytes => URL.createObjectURL(new Blob([bytes])));

export const files = { ...fake, uriOf: path => urlOf(fake.disk.contents.get(path)) };

export const loadFiles = async () => {
  const cache = await caches.open(CACHE_NAME);
  const load = async request => {
    const bytes = await (await cache.match(request)).bytes();
    fake.disk.contents.set(new URL(request.url).pathname, bytes);
  };
  await Promise.all((await cache.keys()).map(load));
};
