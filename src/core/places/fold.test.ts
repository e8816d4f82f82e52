import fc from 'fast-check';

import { fold } from './fold';

test.each([
  ['  SÃO   Paulo ', 'sao paulo'],
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['Gießen', 'giessen'],
  ['İstanbul', 'istanbul'],
  ['Diyarbakır', 'diyarbakir'],
  ['Đà Nẵng', 'da nang'],
  ['Þingvellir', 'thingvellir'],
  ['Xi’an', 'xian'],
  ['Hawaiʻi', 'hawaii'],
  ['St.-Étienne', 'st etienne'],
  ['Trinidad & Tobago', 'trinidad and tobago'],
  ['ΡΌΔΟΣ', 'ροδοσ'],
  ['Ｔｏｋｙｏ', 'tokyo'],
  ['서울', '서울'],
  ['दिल्ली', 'दिल्ली'],
  ["'; --", ''],
])('folds %j to %j', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('composed and decomposed text fold alike', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'aéÖñçŞạが한й -') }), (text) => {
      expect(fold(text.normalize('NFD'))).toBe(fold(text));
    }),
    { seed: 1 },
  );
});
