import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DeviceDateTimePicker } from "../../src/app/services/DeviceDateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_VALUE = new Date("2027-05-11T18:30");

function createPicker(onConfirm) {
  return (
    <DeviceDateTimePicker
      title="Heure"
      mode="time"
      value={new Date("2027-05-11T10:00")}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />
  );
}

const pickValue = Platform.select({
  android: (value) => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, value),
  ios(value) {
    act(() => NativeDateTimePicker.mock.lastCall[0].onValueChange({}, value));
    fireEvent.press(screen.getByText("Valider"));
  },
});

beforeEach(() => DateTimePickerAndroid.open.mockClear());

test("confirms the picked value", () => {
  const onConfirm = jest.fn();
  render(createPicker(onConfirm));
  pickValue(PICKED_VALUE);
  expect(onConfirm.mock.calls).toEqual([[PICKED_VALUE]]);
});

test("a new render does not open Android's dialog again", () => {
  render(createPicker(jest.fn()));
  screen.rerender(createPicker(jest.fn()));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
