import { escape } from "lodash-es";

/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (Array.isArray(value)) {
    return value.map(renderValue).join("");
  }
  if (typeof value === "string" || typeof value === "number") {
    return escape(String(value));
  }
  return value ? value.markup : "";
}

/** A template tag that escapes every interpolated string. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index])).join("") };
}
