/** Silences `console.warn` in the enclosing `describe` block or file, whose tests cause failures that the app logs. */
export function suppressWarnings() {
  let warnSpy;
  beforeEach(() => {
    warnSpy = jest.spyOn(console, "warn").mockImplementation(() => {});
  });
  afterEach(() => warnSpy.mockRestore());
}
