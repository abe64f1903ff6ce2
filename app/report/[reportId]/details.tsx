import type { ReactNode } from "react";
import { JobDetailsScreen } from "@/components/reports/builder/job-details-screen";
import { DraftRoute } from "@/components/reports/draft-route";

export default function JobDetailsRoute(): ReactNode {
  return <DraftRoute screen={JobDetailsScreen} />;
}
