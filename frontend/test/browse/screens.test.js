import { SCREENS } from '../../src/navigation/screens';

test.each(Object.keys(SCREENS))('the %s screen resolves to a component', (name) => {
  expect(SCREENS[name].getComponent()).toBeInstanceOf(Function);
});
