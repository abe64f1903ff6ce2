import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ModalLayer } from "@/components/ui/modal-layer";
import type { DialogRequest } from "@/lib/overlays";

export function Dialog({
  request,
  onClose,
}: {
  request: DialogRequest<string>;
  onClose: (value?: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { title, message, details = [], choices = [] } = request;
  const hasChoices = choices.length > 0;
  return (
    <ModalLayer label={title} placement="center" onRequestClose={onClose}>
      <ScrollView tabIndex={0} className="grow-0" contentContainerClassName="gap-2">
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        {message ? (
          <AppText variant="callout" tone="muted">
            {message}
          </AppText>
        ) : null}
        {details.map((detail, index) => (
          <View key={index} className="rounded-xl bg-background px-3 py-2">
            <AppText variant="callout">{detail.title}</AppText>
            {detail.subtitle ? (
              <AppText variant="footnote" tone="muted">
                {detail.subtitle}
              </AppText>
            ) : null}
          </View>
        ))}
      </ScrollView>
      <View className="gap-2">
        {choices.map(({ value, label, variant }) => (
          <Button key={value} label={label} variant={variant} onPress={() => onClose(value)} />
        ))}
        <Button
          variant={hasChoices ? "plain" : "secondary"}
          label={request.dismissLabel ?? (hasChoices ? t("common.cancel") : t("common.ok"))}
          onPress={onClose}
        />
      </View>
    </ModalLayer>
  );
}
