import { router, useIsFocused } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { StatusBar } from "expo-status-bar";
import { noop } from "lodash-es";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScopedTheme } from "uniwind";
import { useStore } from "zustand";
import { PermissionBanner } from "@/components/onboarding/permission-banner";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { useActiveSession } from "@/hooks/use-active-session";
import { useFolder } from "@/hooks/use-folders";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { usePermission } from "@/hooks/use-permission";
import { useShutter } from "@/hooks/use-shutter";
import { useAppDependencies } from "@/lib/app-context";
import { goBack } from "@/lib/navigation";
import type { Session } from "@/models/session";
import { scaleToFit } from "@/utils/size";
import { LastPhotoButton } from "./last-photo-button";

/** iOS crops the photo to the preview's shape, so the preview has the sensor's. */
const PREVIEW_SHAPE = { width: 3, height: 4 };

const FLASH_MODES = {
  off: { icon: "flash-off-outline", nextMode: "auto" },
  auto: { icon: "flash-outline", nextMode: "on" },
  on: { icon: "flash", nextMode: "off" },
} as const;

function Viewfinder({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { services, stores, views } = useAppDependencies();
  const { flashMode } = useStore(stores.settingsStore);
  const folder = useFolder(session.folderId);
  const hasPermission = usePermission("camera").status === "granted";
  const { size, onLayout } = useLayoutSize();
  const { cameraRef, isCapturing, pressShutter } = useShutter();
  const [cameraState, setCameraState] = useState<"starting" | "ready" | "failed">("starting");
  // Unmounting the preview would fail the captures that are still queued.
  usePreventRemove(isCapturing, noop);

  function endSession(): void {
    services.sessionService.endSession();
    router.dismissTo(`/folder/${session.folderId}`);
  }

  return (
    <View className="flex-1 bg-black" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <StatusBar style="light" />
      <View className="flex-row items-center gap-2 p-2">
        <IconButton icon="chevron-back" tone="white" label={t("common.back")} disabled={isCapturing} onPress={goBack} />
        <View className="flex-1">
          <AppText role="heading" variant="headline" align="center" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {folder?.name}
          </AppText>
          <AppText aria-live="polite" variant="footnote" tone="session" align="center" maxFontSizeMultiplier={1.3}>
            {t("common.photoCount", { count: session.photoCount })}
          </AppText>
        </View>
        <IconButton
          icon={FLASH_MODES[flashMode].icon}
          tone="white"
          label={t(`camera.flash.${flashMode}`)}
          onPress={() => stores.settingsStore.updateState({ flashMode: FLASH_MODES[flashMode].nextMode })}
        />
      </View>

      <View className="flex-1 items-center justify-center overflow-hidden" onLayout={onLayout}>
        {size && hasPermission && cameraState !== "failed" && (
          <View style={scaleToFit(PREVIEW_SHAPE, size)}>
            <views.CameraPreview
              ref={cameraRef}
              flashMode={flashMode}
              onReady={() => setCameraState("ready")}
              onError={() => setCameraState("failed")}
            />
            {flashMode !== "off" && (
              <AppText variant="footnote" className="absolute top-2 self-center rounded-full bg-black/70 px-3 py-1">
                {t(`camera.flash.${flashMode}`)}
              </AppText>
            )}
          </View>
        )}
        <View className="self-stretch px-4">
          <PermissionBanner kind="camera" />
          {cameraState === "failed" && (
            <Banner
              message={t("camera.unavailable")}
              actions={[{ label: t("common.retry"), onPress: () => setCameraState("starting") }]}
            />
          )}
        </View>
      </View>

      <View className="flex-row items-center gap-2 px-3 py-5">
        <View className="flex-1">
          {session.photoCount > 0 && <LastPhotoButton folderId={session.folderId} disabled={isCapturing} />}
        </View>
        <Touchable
          aria-label={t("camera.shutter")}
          disabled={cameraState !== "ready"}
          className="size-20 rounded-full border-4 border-white p-1"
          onPress={pressShutter}
        >
          <View className="flex-1 rounded-full bg-white" />
        </Touchable>
        <View className="flex-1 items-end">
          <Touchable
            disabled={isCapturing}
            className="min-h-11 max-w-full justify-center rounded-2xl bg-session-soft px-2 py-1"
            onPress={endSession}
          >
            <AppText
              variant="footnote"
              tone="session"
              align="center"
              maxFontSizeMultiplier={1.2}
              className="font-semibold"
            >
              {t("sessions.end")}
            </AppText>
          </Touchable>
        </View>
      </View>
    </View>
  );
}

export function CameraScreen(): ReactNode {
  const session = useActiveSession();
  const [hadSession] = useState(session !== undefined);
  const isFocused = useIsFocused();
  if (!session && !hadSession) {
    return <NotFoundScreen />;
  }
  // The camera and the GPS run only while this screen is in front.
  return (
    <ScopedTheme theme="dark">
      {session && isFocused ? <Viewfinder session={session} /> : <View className="flex-1 bg-black" />}
    </ScopedTheme>
  );
}
