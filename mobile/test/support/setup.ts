import { setMaxListeners } from 'node:events';

import { configure } from '@testing-library/react-native';

// Generous, because a screen loads when a test first opens it, while other tests share the cores.
configure({ asyncUtilTimeout: 20_000 });

// Each request under way listens for its account's end, and Node takes over ten for a leak.
setMaxListeners(100);

// React reads this clock for every component, and the preset's mock would record each call.
performance.now = Date.now;

// React records a stack for every element, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 5;

// The server is real, so its replies arrive whenever they like, and not inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// The router's test helpers swap in this mock, which lacks what the bottom sheet needs.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// Its source, as on the phone. In its CommonJS build, worklets capture all of React Native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
// Jest's views have no native tags, by which a sheet tells its scroll views apart.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => {
  const tags = new WeakMap();
  let lastTag = 0;
  function findNodeHandle(view) {
    if (view && !tags.has(view)) tags.set(view, ++lastTag);
    return tags.get(view) ?? null;
  }
  return { findNodeHandle };
});
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
// Home lies under every form, and its chart is slow to draw. The acceptance tests draw the real one.
jest.mock('react-native-gifted-charts', () => ({ BarChart: 'BarChart' }));

// The chart never clears its timeout, which would fire inside the next test file.
const timeouts = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(...call) {
    timeouts.push(Reflect.apply(...call));
    return timeouts.at(-1);
  },
});
afterAll(() => timeouts.forEach((timeout) => clearTimeout(timeout)));

// Nothing is laid out under Jest, so the list is told the sizes of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const boxOfHeight = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: boxOfHeight(844),
    measureFirstChildLayout: boxOfHeight(844),
    measureItemLayout: boxOfHeight(64),
  };
});
