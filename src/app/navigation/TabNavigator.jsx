import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Pressable, View } from "react-native";
import { Icon } from "../../shared/components/Icon";
import { Typography } from "../../shared/components/Typography";
import { TABS } from "./tabs";

const Tabs = createBottomTabNavigator();
// Longer labels get wider tabs, so that « Anniversaires » fits a 320-point screen.
const SHORT_LABEL_LENGTH = 8;

function TabBar({ state, navigation, insets }) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, label, icon }, index) => {
        const isSelected = state.index === index;
        const color = isSelected ? "accent" : "secondaryText";
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            className={`min-h-14 ${label.length > SHORT_LABEL_LENGTH ? "flex-[1.35]" : "flex-1"} items-center justify-center gap-1 pb-1.5 pt-2 active:opacity-60`}
          >
            <Icon icon={icon} color={color} size={24} strokeWidth={isSelected ? 2.2 : 1.8} />
            <Typography
              variant={isSelected ? "activeTab" : "tab"}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Typography>
          </Pressable>
        );
      })}
    </View>
  );
}

export function TabNavigator() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
