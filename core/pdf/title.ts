import { MAX_TITLE_LENGTH } from "../records/library";
import { truncateText } from "../text/characters";

const FALLBACK_TITLE = "Untitled PDF";

/** What authoring tools write into the metadata when the author sets no title. */
const GENERATED_TITLE_PATTERNS = [
  /^(microsoft \w+ - |powerpoint[ -]|about:blank$)/i,
  /\.(docx?|dvi|eps|html?|indd|hwp|md|od[pt]|pages|pdf|pptx?|ps|qx[dp]|rtf|tex|txt|xlsx?)$/i,
  /^([a-z]+:[/\\]|\/|data:)/i,
  /^(untitled|unknown|no title|title|document|presentation|slide|layout|scan)( document)?[\s\d_-]*$/i,
  /^(sin título|sans titre|unbenannt|senza titolo|sem título|без названия|無題|无标题)[\s\d_-]*$/i,
  /^[\da-f-]{16,}$/i,
  /\uFFFD/,
];

function collapseWhitespace(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

function isMeaningfulTitle(title: string): boolean {
  return /\p{L}/u.test(title) && !GENERATED_TITLE_PATTERNS.some((pattern) => pattern.test(title));
}

export function choosePdfTitle(metadataTitle: string, fileName: string): string {
  const declaredTitle = collapseWhitespace(metadataTitle);
  const fileTitle = collapseWhitespace(fileName.replace(/\.pdf\s*$/i, "").replaceAll("_", " "));
  const title = isMeaningfulTitle(declaredTitle) ? declaredTitle : fileTitle;
  return truncateText(title, MAX_TITLE_LENGTH) || FALLBACK_TITLE;
}
