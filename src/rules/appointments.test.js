import { applyAttachmentChanges } from './appointments';

it('keeps a transcript that was saved while the form was open', () => {
  const stored = [{ id: 'voice', transcript: 'Hola' }];
  const before = [{ id: 'voice', transcript: null }];

  expect(applyAttachmentChanges(stored, { before, after: [...before, { id: 'photo' }] })).toEqual([
    { id: 'voice', transcript: 'Hola' },
    { id: 'photo' },
  ]);
});
