import { useState, type ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { feelRefusal } from "@/platform/haptics";
import { AppText } from "./AppText";
import { DigitKeys } from "./DigitKeys";
import { messageOf } from "./messageOf";
import { useStyles } from "./PinPad.styles";

const PLACES = [0, 1, 2, 3];

interface PinPadProps {
  /** Called on the fourth digit. If it rejects, its message is shown and the pad clears. */
  onComplete: (pin: string) => Promise<unknown>;
  keysStyle?: StyleProp<ViewStyle>;
}

export function PinPad({ onComplete, keysStyle }: PinPadProps): ReactElement {
  const styles = useStyles();
  const [pin, setPin] = useState("");
  const [problem, setProblem] = useState("");
  const checking = pin.length === PLACES.length;

  const type = (digit: string): void => {
    if (checking) return;
    const next = pin + digit;
    setPin(next);
    setProblem("");
    if (next.length < PLACES.length) return;
    void onComplete(next)
      .catch((error: unknown) => {
        feelRefusal();
        setProblem(messageOf(error));
      })
      .finally(() => setPin(""));
  };

  return (
    <View style={styles.pad}>
      <View role="img" aria-label={`${pin.length} of 4 digits typed`} style={styles.dots}>
        {PLACES.map((place) => (
          <View key={place} style={[styles.dot, place < pin.length && styles.filled]} />
        ))}
      </View>
      <AppText variant="label" tone="bad" align="center" role="alert" style={styles.message}>
        {problem}
      </AppText>
      <DigitKeys
        onDigits={type}
        onDelete={() => checking || setPin(pin.slice(0, -1))}
        style={keysStyle}
      />
    </View>
  );
}
