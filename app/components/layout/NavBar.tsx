import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { lockDevice } from "@/components/access/autoLock";
import { AppText } from "@/components/common/AppText";
import { Glyph, type GlyphName } from "@/components/common/Glyph";
import { Touch, type TouchProps } from "@/components/common/Touch";
import { useLayout } from "@/hooks/useLayout";
import { destinationsFor, litFor } from "@/navigation/destinations";
import type { RouteName } from "@/navigation/routes";
import { useSession } from "@/sync/session";
import { BrandMark } from "./BrandMark";
import { useStyles } from "./NavBar.styles";
import { TrialPill } from "./TrialMark";

function NavItem({
  label,
  icon,
  ...touch
}: TouchProps & { label: string; icon: GlyphName }): ReactElement {
  const styles = useStyles();
  const { phone } = useLayout();
  const tone = touch.selected ? "accent" : "muted";
  return (
    <Touch
      {...touch}
      style={[
        styles.item,
        phone ? styles.bottomItem : [styles.railItem, touch.selected && styles.lit],
      ]}
    >
      <Glyph name={icon} size={23} tone={tone} />
      <AppText
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={[styles.label, touch.selected && styles.litLabel]}
      >
        {label}
      </AppText>
    </Touch>
  );
}

/** A rail down the side of a tablet, or tabs along the foot of a phone. */
export function NavBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const { phone } = useLayout();
  const { user } = useSession();
  if (!user) return null;
  const lit = litFor(state.routeNames[state.index] as RouteName);

  const tabs = (
    <View role="tablist" style={phone ? styles.bottomList : styles.railList}>
      {destinationsFor(user.role, phone).map(({ route, label, icon }) => (
        <NavItem
          key={route}
          role="tab"
          label={label}
          icon={icon}
          selected={route === lit}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </View>
  );

  if (phone) {
    return (
      <View
        role="navigation"
        aria-label="Main"
        style={[styles.bottom, { paddingBottom: insets.bottom }]}
      >
        {tabs}
      </View>
    );
  }
  return (
    <ScrollView
      role="navigation"
      aria-label="Main"
      showsVerticalScrollIndicator={false}
      style={styles.rail}
      contentContainerStyle={styles.railContent}
    >
      <BrandMark />
      {tabs}
      <View style={styles.railFoot}>
        <TrialPill />
        <NavItem
          label={user.name.split(" ")[0] ?? user.name}
          aria-label={`Lock: ${user.name} is on`}
          icon="lock-closed-outline"
          onPress={() => lockDevice()}
        />
      </View>
    </ScrollView>
  );
}
