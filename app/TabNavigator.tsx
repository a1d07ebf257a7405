import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { ConversationListScreen } from "@/src/components/conversations/ConversationListScreen";
import { HomeScreen } from "@/src/components/home/HomeScreen";
import { LibraryScreen } from "@/src/components/library/LibraryScreen";
import { TabBar } from "@/src/components/navigation/TabBar";
import { TabScene } from "@/src/components/navigation/TabScene";
import { PracticeScreen } from "@/src/components/practice/PracticeScreen";
import { WordsScreen } from "@/src/components/words/WordsScreen";
import type { TabParamList } from "@/src/navigation/routes";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Chats" component={ConversationListScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Words" component={WordsScreen} />
      <Tab.Screen name="Practice" component={PracticeScreen} />
    </Tab.Navigator>
  );
}
