import { handOffUrl } from './handOffUrls';

const text = '<b>Peña & Hijos</b> #1 ?';
const ENCODED = '%3Cb%3EPe%C3%B1a%20%26%20Hijos%3C%2Fb%3E%20%231%20%3F';

it.each([
  ['sms', true, `sms:+34612345678&body=${ENCODED}`],
  ['sms', false, `sms:+34612345678?body=${ENCODED}`],
  ['whatsApp', true, `whatsapp://send?phone=34612345678&text=${ENCODED}`],
  ['directions', true, `maps://?daddr=${ENCODED}`],
  ['directions', false, `geo:0,0?q=${ENCODED}`],
])('keeps text as text for %s, with isIos %p', (kind, isIos, url) => {
  expect(handOffUrl({ kind, isIos, number: '+34612345678', text })).toBe(url);
});

it('keeps the # of a short number', () => {
  expect(handOffUrl({ kind: 'call', number: '#767' })).toBe('tel:%23767');
});
