import { AddWordScreen } from "@/src/components/words/AddWordScreen";
import { EditWordScreen } from "@/src/components/words/EditWordScreen";
import { WordDetailScreen } from "@/src/components/words/WordDetailScreen";
import type { RouteDefinition } from "@/src/navigation/routes";

export const WORD_ROUTES: RouteDefinition[] = [
  { name: "AddWord", component: AddWordScreen, link: "words/new" },
  { name: "WordDetail", component: WordDetailScreen, link: "words/:wordId" },
  { name: "EditWord", component: EditWordScreen, link: "words/:wordId/edit" },
];
