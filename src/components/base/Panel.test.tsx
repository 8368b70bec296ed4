import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Modal, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Panel } from './Panel';
import { TextField } from './TextField';

function renderPanel(fieldProps = {}) {
  const onClose = jest.fn();
  render(
    <Panel title="Weight" onClose={onClose}>
      <TextField label="Kilograms" {...fieldProps} />
    </Panel>,
  );
  return onClose;
}

function pressBackdrop() {
  screen.UNSAFE_getAllByProps({ role: 'none' })[0].props.onPress();
}

beforeEach(() => jest.clearAllMocks());

it('closes on a tap outside', () => {
  const onClose = renderPanel();

  pressBackdrop();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('dismisses only the keyboard on a tap outside while the keyboard is open', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  const onClose = renderPanel();
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);

  pressBackdrop();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

it("closes on Android's back button", () => {
  const onClose = renderPanel();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('focuses its field only after its window is shown', async () => {
  renderPanel({ autoFocus: true });
  expect(screen.getByLabelText('Kilograms')).toHaveProp('autoFocus', false);

  fireEvent(screen.UNSAFE_getByType(Modal), 'show');

  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
});

it("announces a field's error with its label", () => {
  renderPanel({ error: 'Required' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Kilograms: Required');
});
