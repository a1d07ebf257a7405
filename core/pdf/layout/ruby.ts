import { getHorizontalGap } from "./boxes";
import type { Fragment } from "./types";

const MAX_RUBY_SIZE_RATIO = 0.68;

/** The distance from the base text's baseline up to the reading's, in ems of the base text. */
const RUBY_OFFSET = { min: 0.5, max: 1.5 };

const HAN_CHARACTER = /\p{Script=Han}/u;

/** Kana, bopomofo, pinyin, and the emphasis dots that are set in the same position. */
const RUBY_CHARACTER = /[\u3041-\u30FF\u3105-\u312F\p{Script=Latin}\p{Lm}\p{M}\s˙•●﹅]/u;

function isRubyOf(ruby: Fragment, base: Fragment): boolean {
  const offset = (base.baseline - ruby.baseline) / base.fontSize;
  return (
    ruby.fontSize < MAX_RUBY_SIZE_RATIO * base.fontSize &&
    offset > RUBY_OFFSET.min &&
    offset < RUBY_OFFSET.max &&
    getHorizontalGap(ruby, base) < ruby.fontSize &&
    ruby.glyphs.every((glyph) => RUBY_CHARACTER.test(glyph.text))
  );
}

/** Removes furigana and pinyin: small phonetic text directly above Han characters. */
export function removeRuby(fragments: Fragment[]): Fragment[] {
  const bases = fragments.filter(({ glyphs }) =>
    glyphs.some((glyph) => HAN_CHARACTER.test(glyph.text)),
  );
  return fragments.filter((fragment) => !bases.some((base) => isRubyOf(fragment, base)));
}
