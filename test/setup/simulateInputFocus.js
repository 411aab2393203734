/* global beforeEach */

// The preset's `TextInput` has no focus. This adds Android's: one focused input, which keeps the keyboard open, and
// events that arrive asynchronously. Tests read the result with `Keyboard.isVisible()`.
const { DeviceEventEmitter, Keyboard, TextInput } = require("react-native");

let focusedInput = null;

function moveFocus(nextInput) {
  const previousInput = focusedInput;
  if (nextInput === previousInput) return;
  focusedInput = nextInput;
  setTimeout(() => {
    if (previousInput?.isAttached) previousInput.props.onBlur?.();
    if (nextInput?.isAttached) nextInput.props.onFocus?.();
    if (!previousInput) DeviceEventEmitter.emit("keyboardDidShow", {});
    if (!nextInput) DeviceEventEmitter.emit("keyboardDidHide", {});
  });
}

Object.assign(TextInput.prototype, {
  focus() {
    moveFocus(this);
  },
  componentDidMount() {
    this.isAttached = true;
    if (this.props.autoFocus) moveFocus(this);
  },
  componentWillUnmount() {
    this.isAttached = false;
    if (focusedInput === this) moveFocus(null);
  },
});

Keyboard.dismiss = () => moveFocus(null);

beforeEach(() => DeviceEventEmitter.emit("keyboardDidHide", {}));
