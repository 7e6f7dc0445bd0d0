export type Option<T> = { value: T; label: string; testID?: string };

/** The props of a control that selects one of `options`. */
export type OptionControlProps<T> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<T>[];
  value: NoInfer<T> | null;
  onChange: (value: T) => void;
};
