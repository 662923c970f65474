import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState, type ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ActionButton } from "@/components/common/ActionButton";
import { askToConfirm } from "@/components/common/askToConfirm";
import { DateField } from "@/components/common/DateField";
import { Keypad } from "@/components/common/Keypad";
import { LayerOutlet } from "@/components/common/LayerOutlet";
import { dismissPresented } from "@/components/common/layers";
import { MoneyField } from "@/components/common/MoneyField";
import { PinPad } from "@/components/common/PinPad";

jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

const IPHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

const show = (element: ReactElement) =>
  render(<SafeAreaProvider initialMetrics={IPHONE}>{element}</SafeAreaProvider>);

const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));

/** Renders a controlled component, and gives a way to read its value. */
function control<T>(initial: T, draw: (value: T, onChange: (value: T) => void) => ReactElement) {
  const changes = jest.fn();
  function Holder() {
    const [value, setValue] = useState(initial);
    return draw(value, (next) => {
      changes(next);
      setValue(next);
    });
  }
  show(<Holder />);
  return () => changes.mock.lastCall[0];
}

test("a busy button ignores a second tap", async () => {
  const onPress = jest.fn();
  show(<ActionButton label="Take £30.00" busy onPress={onPress} />);
  await press("Take £30.00");
  expect(onPress).not.toHaveBeenCalled();
});

test("the keypad shifts digits in as pence, and stops at its limit", async () => {
  const value = control(0, (pence, onChange) => (
    <Keypad value={pence} onChange={onChange} max={9999} />
  ));
  for (const key of ["2", "0", "00", "7"]) await press(key);
  expect(value()).toBe(2000);
  await press("Delete");
  expect(value()).toBe(200);
});

test("a money field reads a decimal comma, and keeps text that it cannot read", () => {
  const value = control<number | null>(null, (pence, onChange) => (
    <MoneyField label="Price" value={pence} onChange={onChange} />
  ));
  const type = (text: string) => {
    fireEvent.changeText(screen.getByLabelText("Price"), text);
    fireEvent(screen.getByLabelText("Price"), "blur");
  };
  type("4,5");
  expect(value()).toBe(450);
  expect(screen.getByLabelText("Price")).toHaveDisplayValue("4.50");
  type("four");
  expect(value()).toBeNaN();
  expect(screen.getByLabelText("Price")).toHaveDisplayValue("four");
  expect(screen.getByRole("alert")).toHaveTextContent(/“four”/);
  type("");
  expect(value()).toBeNull();
});

test("the platform's date picker gives back the day that was chosen", async () => {
  const value = control("2027-03-27", (date, onChange) => (
    <DateField label="Starts" value={date} onChange={onChange} />
  ));
  await press("Starts: Sat 27 Mar 2027");
  const picker = screen.UNSAFE_getByProps({ mode: "date", timeZoneName: "UTC" });
  expect(picker.props.value).toEqual(new Date("2027-03-27T12:00Z"));
  fireEvent(picker, "valueChange", {}, new Date("2027-03-28T12:00Z"));
  expect(value()).toBe("2027-03-28");
});

test("the PIN pad submits on the fourth digit, and clears with the reason when refused", async () => {
  const onComplete = jest.fn().mockRejectedValue(new Error("That PIN is not recognised."));
  show(<PinPad onComplete={onComplete} />);
  for (const key of ["1", "9", "Delete", "2", "3", "4"]) await press(key);
  expect(onComplete.mock.calls).toEqual([["1234"]]);
  expect(screen.getByText("That PIN is not recognised.")).toBeOnTheScreen();
  expect(screen.getByLabelText("0 of 4 digits typed")).toBeOnTheScreen();
});

test("a question is answered by its button, and with no when the device locks", async () => {
  show(<LayerOutlet />);
  const answers: Promise<boolean>[] = [];
  const ask = () =>
    act(() => void answers.push(askToConfirm({ title: "Sure?", message: "", action: "Erase" })));
  ask();
  await press("Erase");
  ask();
  act(dismissPresented);
  expect(await Promise.all(answers)).toEqual([true, false]);
  expect(screen.queryByText("Sure?")).toBeNull();
});
