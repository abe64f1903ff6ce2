import type { ReactNode } from "react";
import { ChoosePhotosScreen } from "@/components/reports/builder/choose-photos-screen";
import { DraftRoute } from "@/components/reports/draft-route";

export default function ChoosePhotosRoute(): ReactNode {
  return <DraftRoute screen={ChoosePhotosScreen} />;
}
