import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBackButton } from "@/hooks/use-back-button";

interface ModalLayerProps {
  label: string;
  placement: "center" | "bottom";
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onRequestClose: () => void;
  closesOnBackdropPress?: boolean;
  children: ReactNode;
}

const styles = StyleSheet.create({ container: { flex: 1, pointerEvents: "box-none" } });

export function ModalLayer({
  label,
  placement,
  onRequestClose,
  closesOnBackdropPress,
  children,
}: ModalLayerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isCentered = placement === "center";
  useBackButton(onRequestClose);

  return (
    <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-black/55"
        onPress={() => closesOnBackdropPress && onRequestClose()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { justifyContent: isCentered ? "center" : "flex-end", paddingTop: insets.top + 16 }]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={() => onRequestClose()}
          className={
            isCentered
              ? "mx-6 shrink gap-4 rounded-3xl bg-card p-5"
              : "shrink rounded-t-3xl border-t border-separator bg-background"
          }
          style={isCentered ? { marginBottom: insets.bottom + 16 } : { paddingBottom: insets.bottom }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}
