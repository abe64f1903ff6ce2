import type { ReactNode } from "react";
import { DraftRoute } from "@/components/reports/draft-route";
import { MarkupScreen } from "@/components/reports/markup/markup-screen";

export default function MarkupRoute(): ReactNode {
  return <DraftRoute screen={MarkupScreen} />;
}
