import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';

function createPicker(props = {}) {
  return (
    <NativeDatePicker value="2027-01-10" onSelect={jest.fn()} onClose={jest.fn()} {...props} />
  );
}

describe('on Android', () => {
  let openDialog;
  let dismissDialog;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    dismissDialog = jest.spyOn(DateTimePickerAndroid, 'dismiss').mockImplementation();
  });

  afterEach(() => jest.restoreAllMocks());

  it('does not reopen the dialog when the screen behind it renders', () => {
    render(createPicker()).rerender(createPicker());

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('reports the chosen local day to the latest callback', () => {
    const onSelect = jest.fn();
    render(createPicker()).rerender(createPicker({ onSelect }));

    openDialog.mock.calls[0][0].onValueChange({}, new Date(2027, 0, 3, 23, 59));

    expect(onSelect).toHaveBeenCalledWith('2027-01-03');
  });

  it('closes when the back button dismisses the dialog', () => {
    const onClose = jest.fn();
    render(createPicker({ onClose }));

    openDialog.mock.calls[0][0].onDismiss();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog when it unmounts', () => {
    render(createPicker()).unmount();

    expect(dismissDialog).toHaveBeenCalledTimes(1);
  });
});
