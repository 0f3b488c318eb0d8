import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DefaultTheme, NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useState, type ComponentType } from "react";

import { FeedbackLayer } from "../components/FeedbackLayer";
import { useOverlayHostsFeedback } from "../components/Overlay";
import { useColors } from "../hooks/useColors";
import { BackgroundWork } from "./BackgroundWork";
import { stackRoutes, type StackParams } from "./routes";
import { tabRoutes } from "./routes/tabs";
import type { RouteTable } from "./routeTable";
import { TabBar } from "./TabBar";

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const linking: LinkingOptions<StackParams> = {
  prefixes: ["notes-tasks-expense://"],
  config: { initialRouteName: "Tabs", screens: { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) } }
};

export function AppNavigator() {
  const colors = useColors();
  const [ready, setReady] = useState(false);
  const dark = colors.scheme === "dark";
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } };
  return (
    <NavigationContainer
      onReady={() => setReady(true)}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => "Notes Tasks Expense" }}
    >
      <StatusBar style={dark ? "light" : "dark"} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabsNavigator} />
        {screensOf(stackRoutes).map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
      {ready && <BackgroundWork />}
      <ScreenFeedback />
    </NavigationContainer>
  );
}

function TabsNavigator() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {screensOf(tabRoutes).map((screen) => (
        <Tabs.Screen key={screen.name} {...screen} />
      ))}
    </Tabs.Navigator>
  );
}

function ScreenFeedback() {
  return useOverlayHostsFeedback() ? null : <FeedbackLayer noticeAt="bottom" />;
}

function screensOf(routes: RouteTable<Record<string, unknown>>) {
  return Object.entries(routes).map(([name, { screen }]) => ({ name, getComponent: screen as () => ComponentType }));
}

function pathsOf(routes: RouteTable<Record<string, unknown>>) {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}
