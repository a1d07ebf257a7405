import {
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  type LinkingOptions,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, PropsWithChildren, ReactElement } from "react";

import type { RouteDefinition, StackParamList } from "@/src/navigation/routes";
import { useTheme } from "@/src/theme/ThemeProvider";

const URL_ORIGIN_PATTERN = /^(verbena:\/\/|https?:\/\/[^/]+)/;

const Stack = createNativeStackNavigator<StackParamList>();

function createLinking(routes: RouteDefinition[]): LinkingOptions<StackParamList> {
  return {
    prefixes: ["verbena://"],
    config: {
      // Puts the first route under any linked screen, so that Back always has a destination.
      initialRouteName: routes[0].name,
      screens: Object.fromEntries(routes.map(({ name, link }) => [name, link])),
    },
  };
}

type StackNavigatorProps = PropsWithChildren<{
  routes: RouteDefinition[];
  /** Opened instead of the current URL, which the sign-in screens may have replaced. */
  initialUrl?: string | null;
}>;

/** `children` render beside the navigator, with access to the navigation container. */
export function StackNavigator({
  routes,
  initialUrl,
  children,
}: StackNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.canvas },
  };
  const linking = createLinking(routes);
  const initialState = initialUrl
    ? getStateFromPath(initialUrl.replace(URL_ORIGIN_PATTERN, ""), linking.config)
    : undefined;

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routes.map(({ name, component, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            options={options}
          />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
