import type { ReactNode } from "react";
import { BuilderScreen } from "@/components/reports/builder/builder-screen";
import { DraftRoute } from "@/components/reports/draft-route";

export default function BuilderRoute(): ReactNode {
  return <DraftRoute screen={BuilderScreen} />;
}
