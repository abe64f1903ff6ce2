import { sortBy } from "lodash-es";
import { foldCase } from "@/utils/text";

function isCompletionOf(caption: string, phrase: string): boolean {
  return foldCase(phrase).startsWith(foldCase(caption.trim()));
}

/** The phrases that complete `caption` come first. Those that it already contains are omitted. */
export function suggestPhrases(recentPhrases: readonly string[], caption: string): string[] {
  return sortBy(
    recentPhrases.filter((phrase) => !caption.includes(phrase)),
    (phrase) => !isCompletionOf(caption, phrase),
  );
}

/** Completes `caption`, or appends to it. Typed text is never replaced by something else. */
export function insertPhrase(caption: string, phrase: string): string {
  return isCompletionOf(caption, phrase) ? phrase : `${caption.trimEnd()} ${phrase}`;
}
