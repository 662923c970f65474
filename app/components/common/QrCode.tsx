import { lazy, Suspense, type ComponentType, type ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";
import { QUIET_ZONE, styles } from "./QrCode.styles";

function Unavailable(): ReactElement {
  return (
    <AppText variant="small" align="center" style={styles.fallback}>
      The code could not be drawn. Reload when you are back online.
    </AppText>
  );
}

// The encoder and SVG renderer stay out of the till's first load.
const QrPattern = lazy<ComponentType<{ value?: string; size?: number }>>(() =>
  import("./QrPattern").catch(() => ({ default: Unavailable })),
);

interface QrCodeProps {
  value: string;
  label: string;
  size?: number;
}

export function QrCode({ value, label, size = 180 }: QrCodeProps): ReactElement {
  const side = size + 2 * QUIET_ZONE;
  return (
    <View role="img" aria-label={label} style={[styles.plate, { width: side, height: side }]}>
      <Suspense>
        <QrPattern value={value} size={size} />
      </Suspense>
    </View>
  );
}
