import { useTranslation } from "react-i18next";
import type { TextDirection } from "@/models/language";
import { resolveLanguage } from "@/services/language/resolve-language";

export function useTextDirection(): TextDirection {
  const { i18n } = useTranslation();
  return resolveLanguage(null, [i18n.language]).direction;
}
