import { memoize } from "lodash-es";
import { useTranslation } from "react-i18next";
import { createFormatters, type Formatters } from "@/lib/formatters";

/** Keyed by language tag, because constructing an Intl formatter is slow on Hermes. */
const getFormatters = memoize(createFormatters);

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  return getFormatters(i18n.language, t);
}
