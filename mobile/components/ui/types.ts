import type { IconName } from "./Icon";

export interface Action {
  label: string;
  onPress: () => void;
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}
