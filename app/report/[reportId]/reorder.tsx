import type { ReactNode } from "react";
import { ReorderScreen } from "@/components/reports/builder/reorder-screen";
import { DraftRoute } from "@/components/reports/draft-route";

export default function ReorderRoute(): ReactNode {
  return <DraftRoute screen={ReorderScreen} />;
}
