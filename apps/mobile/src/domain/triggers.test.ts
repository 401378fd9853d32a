import { addTypedTriggers } from './triggers';

test('a typed trigger that differs only in case and spacing is not repeated', () => {
  expect(addTypedTriggers(['red meat'], ' Red  Meat ')).toEqual(['red meat']);
});

test('commas separate typed triggers', () => {
  expect(addTypedTriggers([], 'flight, cold night,')).toEqual(['flight', 'cold night']);
});
