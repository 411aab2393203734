/* global afterEach */

// Fails a test that logs a warning or an error. A test that expects one replaces the method with `jest.spyOn`.
const { format } = require("node:util");

const messages = [];

for (const methodName of ["warn", "error"]) {
  console[methodName] = (...parameters) => void messages.push(`console.${methodName}: ${format(...parameters)}`);
}

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console output\n${messages.splice(0).join("\n")}`);
});
