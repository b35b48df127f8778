import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import type { DateTimePickerProps } from '../../services/NativeComponents';
import { DialogDateTimePicker } from './DialogDateTimePicker';
import { InlineDateTimePicker } from './InlineDateTimePicker';
import { PdfViewer } from './PdfViewer';

jest.mock('react-native-pdf', () => ({ __esModule: true, default: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props: DateTimePickerProps = {
  mode: 'time',
  value: '15:05',
  uses24HourClock: true,
  isDark: false,
  onChange: jest.fn(),
  onDialogClose: jest.fn(),
};
const SHOWN_VALUE = { value: new Date('2000-01-01T15:05Z'), timeZoneName: 'UTC' };
const PICKED_DATE = new Date('2000-01-01T02:30Z');

function getLastArgument(mock: unknown) {
  return (mock as jest.Mock).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe('the iOS picker', () => {
  it('shows the wall-clock value in UTC', () => {
    render(<InlineDateTimePicker {...props} />);
    expect(getLastArgument(SystemPicker)).toMatchObject(SHOWN_VALUE);
  });

  it('reports a change as wall-clock text', () => {
    render(<InlineDateTimePicker {...props} />);
    getLastArgument(SystemPicker).onValueChange({}, PICKED_DATE);
    expect(props.onChange).toHaveBeenCalledWith('02:30');
  });
});

describe('the Android picker', () => {
  it('opens with the wall-clock value in UTC', () => {
    render(<DialogDateTimePicker {...props} />);
    expect(getLastArgument(DateTimePickerAndroid.open)).toMatchObject(SHOWN_VALUE);
  });

  it('reports to the latest callback without opening again', () => {
    const onDialogClose = jest.fn();
    const view = render(<DialogDateTimePicker {...props} />);
    view.rerender(<DialogDateTimePicker {...props} onDialogClose={onDialogClose} />);
    getLastArgument(DateTimePickerAndroid.open).onValueChange({}, PICKED_DATE);
    expect(onDialogClose).toHaveBeenCalledWith('02:30');
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports a dismissal as null', () => {
    render(<DialogDateTimePicker {...props} />);
    getLastArgument(DateTimePickerAndroid.open).onDismiss();
    expect(props.onDialogClose).toHaveBeenCalledWith(null);
  });

  it('closes when it is unmounted', () => {
    render(<DialogDateTimePicker {...props} />).unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('the PDF viewer', () => {
  it('passes the file and the error callback to the library', () => {
    const onError = jest.fn();
    render(<PdfViewer uri="file:///sheet.pdf" onError={onError} />);
    expect(getLastArgument(Pdf)).toMatchObject({ source: { uri: 'file:///sheet.pdf' }, onError });
  });
});
