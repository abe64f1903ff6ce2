import { createHttpStampService } from "@/platform/phone/http-stamp-service";
import { phoneAdapters, phoneViews } from "@/platform/phone/phone-platform";
import { registerApp } from "@/root";

const stampUrl = process.env.EXPO_PUBLIC_STAMP_URL;

registerApp(async () => ({
  platform: { ...phoneAdapters, billing: null, stampService: stampUrl ? createHttpStampService(stampUrl) : null },
  views: { ...phoneViews, AdSlot: null },
}));
