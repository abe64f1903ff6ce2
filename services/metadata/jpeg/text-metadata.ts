export interface TextMetadata {
  caption: string;
  keywords: readonly string[];
}

export const EMPTY_TEXT_METADATA: TextMetadata = { caption: "", keywords: [] };

/** XML 1.0 cannot hold most control characters or lone surrogates, even as character references. */
const NON_XML_CHARACTERS = /[^\t\n\r\u{20}-\u{d7ff}\u{e000}-\u{fffd}\u{10000}-\u{10ffff}]/gu;

export function sanitizeTextMetadata({ caption, keywords }: TextMetadata): TextMetadata {
  return {
    caption: caption.replace(NON_XML_CHARACTERS, ""),
    keywords: keywords.map((keyword) => keyword.replace(NON_XML_CHARACTERS, "")).filter(Boolean),
  };
}

export function hasText({ caption, keywords }: TextMetadata): boolean {
  return caption !== "" || keywords.length > 0;
}
