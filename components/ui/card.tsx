import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { mergeClassNames } from "@/utils/merge-class-names";

export function Card({ className, ...viewProps }: ViewProps): ReactNode {
  return (
    <View
      className={mergeClassNames("overflow-hidden rounded-2xl border-continuous bg-card", className)}
      {...viewProps}
    />
  );
}

/** A card with a separator between its children. */
export function RowGroup({ children, ...viewProps }: ViewProps): ReactNode {
  return (
    <Card {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View className="ms-4 h-px bg-separator" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
