import { DefaultTheme, NavigationContainer, type LinkingOptions } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, PropsWithChildren, ReactElement } from "react";

import type { RouteDefinition, StackParamList } from "@/src/navigation/routes";
import { useTheme } from "@/src/theme/ThemeProvider";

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

type StackNavigatorProps = PropsWithChildren<{ routes: RouteDefinition[] }>;

/** `children` render beside the navigator, with access to the navigation container. */
export function StackNavigator({ routes, children }: StackNavigatorProps): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.canvas },
  };

  return (
    <NavigationContainer
      theme={theme}
      linking={createLinking(routes)}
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
