// A killed app process shares the Node process of the test. It would log each of its aborted
// requests, and their timeouts would fire after the test file has ended.

jest.spyOn(console, 'warn').mockImplementation();

const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

afterAll(() => setTimeoutSpy.mock.results.forEach(({ value }) => clearTimeout(value)));
