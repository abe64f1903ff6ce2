import type { ReactNode } from "react";
import { OptionsScreen } from "@/components/reports/builder/options-screen";
import { DraftRoute } from "@/components/reports/draft-route";

export default function OptionsRoute(): ReactNode {
  return <DraftRoute screen={OptionsScreen} />;
}
