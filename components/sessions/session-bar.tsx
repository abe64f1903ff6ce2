import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/app-icon";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { useFolder } from "@/hooks/use-folders";
import { useServices } from "@/lib/app-context";
import type { Session } from "@/models/session";

export function SessionBar({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { sessionService } = useServices();
  const folder = useFolder(session.folderId);
  return (
    <Card className="flex-row items-center bg-session-soft pe-1">
      <Touchable
        className="min-h-13 flex-1 flex-row items-center gap-3 py-2 ps-4"
        onPress={() => router.navigate("/camera")}
      >
        <AppIcon name="camera" tone="session" />
        <View className="flex-1">
          <AppText variant="callout" tone="session" className="font-semibold">
            {t("sessions.resume")}
          </AppText>
          <AppText variant="footnote" tone="session" numberOfLines={1}>
            {t("common.photoCount", { count: session.photoCount })} · {folder?.name}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="stop-circle-outline"
        tone="session"
        label={t("sessions.end")}
        onPress={sessionService.endSession}
      />
    </Card>
  );
}
