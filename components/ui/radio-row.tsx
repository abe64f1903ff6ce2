import type { ReactNode } from "react";
import { CheckMark } from "./check-mark";
import { ListRow } from "./list-row";

export function RadioRow(props: {
  title: string;
  subtitle?: string;
  value?: string;
  isChecked: boolean;
  onPress: () => void;
}): ReactNode {
  return <ListRow role="radio" trailing={<CheckMark isChecked={props.isChecked} />} {...props} />;
}
