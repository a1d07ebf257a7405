// React and the native libraries report misuse on the console, without throwing.
const errorSpy = jest.spyOn(console, "error");
const warningSpy = jest.spyOn(console, "warn");

afterEach(() => {
  expect(errorSpy).not.toHaveBeenCalled();
  expect(warningSpy).not.toHaveBeenCalled();
});
