import { mapValues, pick } from "lodash-es";
import { REPORT_TEXT_LIMITS } from "@/services/reports/report-limits";

export const SAMPLE_PHRASES = {
  Latin: "Wind damage with MOISTURE under the membrane. ",
  "unbroken Latin": "W",
  CJK: "北側の屋根に雹の被害があります지붕손상屋顶损坏",
  Arabic: "أضرار البرد على السطح الشمالي للمبنى ",
  Devanagari: "उत्तरी ढलान पर ओलों से छत को नुकसान ",
  emoji: "🏠🔨🌧📷",
};

/** Exactly `maxLength` characters. Every line but the first holds one character, which takes the most height. */
function createLongestText(phrase, { maxLength, maxLineCount }) {
  const characters = Array.from(phrase.repeat(maxLength));
  const shortLines = `\n${characters[0]}`.repeat(maxLineCount - 1);
  return `${characters.slice(0, maxLength - 2 * maxLineCount + 1).join("")}#${shortLines}`;
}

/** Fills every field of a report fixture to `getFraction()` of its limit. The first line of each ends with "#". */
export function fillEveryField({ app, photos, setEntry, setFields }, phrase, getFraction = () => 1) {
  const texts = mapValues(REPORT_TEXT_LIMITS, ({ maxLength, maxLineCount }) =>
    createLongestText(phrase, { maxLength: Math.max(12, Math.round(maxLength * getFraction())), maxLineCount }),
  );
  setFields(pick(texts, ["title", "referenceNumber", "description", "client", "address"]));
  setFields({ jobDate: "2026-05-12" });
  app.businessProfileStore.updateState({ name: texts.businessName, contact: texts.businessContact });
  photos.forEach((photo, index) => {
    setEntry(index, pick(texts, ["caption", "heading"]));
    app.photoStore.updateRecord(photo.id, { displayName: texts.title });
  });
}
