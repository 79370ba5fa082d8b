import { systemClock } from '../systemClock';

test('reports a zone west of Greenwich as a negative offset', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(300);

  expect(systemClock.getUtcOffsetMinutes(0)).toBe(-300);
});
