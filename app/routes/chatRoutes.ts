import { ChatScreen } from "@/src/components/chat/ChatScreen";
import { RecapScreen } from "@/src/components/chat/recap/RecapScreen";
import { NewConversationScreen } from "@/src/components/conversations/NewConversationScreen";
import type { RouteDefinition } from "@/src/navigation/routes";

export const CHAT_ROUTES: RouteDefinition[] = [
  { name: "NewConversation", component: NewConversationScreen, link: "chats/new" },
  { name: "Chat", component: ChatScreen, link: "chats/:conversationId" },
  { name: "Recap", component: RecapScreen, link: "chats/:conversationId/recap" },
];
