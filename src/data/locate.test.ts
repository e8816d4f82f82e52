import { createLocator } from './locate';

function locatorWith(permission, exactPosition = async () => ({ lat: 38.713912, lng: -9.136789 })) {
  const requestPermission = jest.fn(async () => permission);
  const locator = createLocator({
    permission: async () => permission,
    requestPermission,
    exactPosition,
  });
  return { locator, requestPermission };
}

afterEach(() => jest.useRealTimers());

test('the fix is rounded to two decimals before anything sees it', async () => {
  const { locator } = locatorWith('granted');
  const position = { lat: 38.71, lng: -9.14 };
  expect(await locator.locate()).toEqual({ status: 'located', position });
  expect(await locator.locateIfPermitted()).toEqual(position);
  expect(locator).not.toHaveProperty('exactPosition');
});

test('launch never asks for permission', async () => {
  const { locator, requestPermission } = locatorWith('undetermined');
  expect(await locator.locateIfPermitted()).toBeNull();
  expect(requestPermission).not.toHaveBeenCalled();
});

test('a fix that never comes is given up after ten seconds', async () => {
  jest.useFakeTimers();
  const result = locatorWith('granted', () => new Promise(() => {})).locator.locate();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ status: 'unavailable' });
});
