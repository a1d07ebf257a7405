import type { Side } from "@/core/reader/position";
import type { ReaderSettings } from "@/core/reader/settings";
import type { Highlight } from "@/core/text/spans";
import type { Passage } from "@/core/words/selection";
import type { WordSelection } from "@/src/components/text/WordSelection";

/** The props of both page renderers: native text, and the DOM component. */
export type PageViewProps = {
  passage: Passage;
  selection: WordSelection;
  settings: ReaderSettings;
  /** The spoken sentence or a search match. It is scrolled into view. */
  highlight: Highlight | undefined;
  /** The height of the page's lower part that the word sheet covers. */
  coveredHeight: number;
  entrySide: Side | undefined;
  onSwipe: (side: Side) => void;
};

/** A native page is animated by its `PageLayer`. */
export type NativePageViewProps = Omit<PageViewProps, "entrySide">;
