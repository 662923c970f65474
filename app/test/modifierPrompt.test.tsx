import { fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ModifierPrompt } from "@/components/modifiers/ModifierPrompt";
import { group, option, product } from "../../core/test/support/menu";

jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, left: 0, right: 0, bottom: 0 },
};

test("on a phone, two scoops are needed, and an option names the allergen that it adds", () => {
  const pistachio = option("Pistachio", { priceDelta: 50, allergens: ["nuts"] });
  const onDone = jest.fn();
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <ModifierPrompt
        product={product("Sundae", 500, { allergens: null })}
        groups={[group("Scoops", 2, 2, [option("Vanilla"), pistachio])]}
        offers={[]}
        avoided={["nuts"]}
        onDone={onDone}
      />
    </SafeAreaProvider>,
  );
  expect(screen.getByText("Allergens not recorded")).toBeTruthy();
  fireEvent.press(screen.getByText("Vanilla"));
  fireEvent.press(screen.getByText("Choose at least 2 for Scoops"));
  expect(onDone).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText("Pistachio (tree nuts)"));
  fireEvent.press(screen.getByText("Add · £5.50"));
  expect(onDone.mock.lastCall[0].modifiers.map(({ name }) => name)).toEqual([
    "Vanilla",
    "Pistachio",
  ]);
});
