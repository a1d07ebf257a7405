import { deriveWordId } from "@/core/records/ids";
import type { Word } from "@/core/records/types";
import { containsOffset, type TextRange } from "@/core/text/ranges";
import { getTokens } from "@/core/text/tokens";
import { describeSelection, type Passage, type SelectedTerm } from "@/core/words/selection";
import { addWord } from "@/core/words/wordChanges";
import { Observable } from "@/src/storage/Observable";
import type { RecordStore } from "@/src/storage/RecordStore";
import type { StoreTransaction } from "@/src/storage/StoreTransaction";

export type SelectedWord = SelectedTerm & {
  passage: Passage;
  range: TextRange;
  wordId: string;
  isResized: boolean;
};

type WordSelectionOptions = {
  /** Whether selecting a word saves it at once. Otherwise the sheet offers a Save button. */
  shouldSaveOnSelect: boolean;
  onError: (error: unknown) => void;
};

/**
 * The selected word of a screen. It lives outside React state, so that a tap re-renders only the
 * sheet and the paragraphs that it touches.
 */
export class WordSelection extends Observable {
  private readonly store: RecordStore;
  private readonly options: WordSelectionOptions;
  private selectedWord: SelectedWord | null = null;
  /** The word that the current selection added, which is the only one it may delete. */
  private createdWord: Pick<Word, "id" | "created_at"> | null = null;
  private shouldSaveOnResize = false;
  private pendingWriteCount = 0;

  constructor(store: RecordStore, options: WordSelectionOptions) {
    super();
    this.store = store;
    this.options = options;
  }

  getSelectedWord(): SelectedWord | null {
    return this.selectedWord;
  }

  isWriting(): boolean {
    return this.pendingWriteCount > 0;
  }

  /** False for a word that was there before, including one that a sync has since revealed. */
  canUndo(word: Word): boolean {
    return word.id === this.createdWord?.id && word.created_at === this.createdWord.created_at;
  }

  /** Selects the word at `offset` in the passage's text. */
  select(passage: Passage, offset: number): void {
    const current = this.selectedWord;
    if (current?.passage.id === passage.id && containsOffset(current.range, offset)) return;

    const tokens = getTokens(passage.text, passage.lang, passage.encodedTokens);
    const token = tokens.find((candidate) => containsOffset(candidate, offset));
    if (!token) return;

    const { shouldSaveOnSelect } = this.options;
    const selectedWord = this.setRange({ passage, range: token, isResized: false });
    this.createdWord = null;
    this.shouldSaveOnResize = shouldSaveOnSelect;
    if (shouldSaveOnSelect) {
      void this.write((transaction) => this.createWord(transaction, selectedWord));
    }
  }

  /** The term in `range` replaces a word that the selection added, and inherits its star. */
  resize(range: TextRange): void {
    if (!this.selectedWord) return;
    this.setRange({ passage: this.selectedWord.passage, range, isResized: true });
    if (this.shouldSaveOnResize) void this.save();
  }

  async save(): Promise<void> {
    const { selectedWord } = this;
    if (!selectedWord) return;
    this.shouldSaveOnResize = true;
    await this.write((transaction) => {
      const replacedWord = this.getCreatedWord();
      if (replacedWord?.id === selectedWord.wordId) return;
      this.deleteCreatedWord(transaction);
      this.createWord(transaction, selectedWord);
      if (replacedWord?.starred)
        transaction.update("words", selectedWord.wordId, { starred: true });
    });
  }

  async undo(): Promise<void> {
    this.shouldSaveOnResize = false;
    await this.write((transaction) => this.deleteCreatedWord(transaction));
  }

  /** Protects the added word from being replaced by a resize, before the learner edits it. */
  keepWord(): void {
    this.createdWord = null;
    this.notifyListeners();
  }

  /** Closes the sheet. A saved word stays saved. */
  clear(): void {
    this.selectedWord = null;
    this.notifyListeners();
  }

  private setRange({
    passage,
    range,
    isResized,
  }: Pick<SelectedWord, "passage" | "range" | "isResized">): SelectedWord {
    const selectedTerm = describeSelection(passage, range);
    const wordId = deriveWordId(this.store.userId, passage.lang, selectedTerm.term);
    this.selectedWord = { ...selectedTerm, passage, range, wordId, isResized };
    this.notifyListeners();
    return this.selectedWord;
  }

  private createWord(transaction: StoreTransaction, selectedWord: SelectedWord): void {
    const { term, reading, example, passage } = selectedWord;
    const fields = { ...passage.source, lang: passage.lang, term, reading, example };
    const { wordId, isDuplicate } = addWord(transaction, this.store, fields);
    this.createdWord = isDuplicate ? null : { id: wordId, created_at: transaction.now };
  }

  private getCreatedWord(): Word | undefined {
    const word = this.createdWord && this.store.getRecord("words", this.createdWord.id);
    return word && this.canUndo(word) ? word : undefined;
  }

  private deleteCreatedWord(transaction: StoreTransaction): void {
    const word = this.getCreatedWord();
    // The condition protects an older copy on the server that this device has not seen yet.
    if (word) transaction.delete("words", word.id, { created_at: word.created_at });
  }

  private async write(recordChanges: (transaction: StoreTransaction) => void): Promise<void> {
    this.pendingWriteCount += 1;
    this.notifyListeners();
    await this.store.write(recordChanges).catch(this.options.onError);
    this.pendingWriteCount -= 1;
    this.notifyListeners();
  }
}
