/** Gives each test of the calling file fake timers, starting on Sunday 10 January 2027. */
export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({
      now: new Date(2027, 0, 10, 12),
      // Faking these would stall promises that React and the test library wait on.
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
  });
  afterEach(() => jest.useRealTimers());
}
