export interface PanelControl {
  label: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  applyChange: () => unknown;
}

export interface PanelGroup {
  title: string;
  /** True if the panel should uncover the app after a press, to show its effect. */
  shouldClosePanel?: boolean;
  controls: PanelControl[];
}

export function createChoiceGroup<T extends string>(
  title: string,
  options: readonly T[],
  selectedOption: T,
  selectOption: (option: T) => void,
): PanelGroup {
  return {
    title,
    controls: options.map((option) => ({
      label: option,
      isSelected: option === selectedOption,
      applyChange: () => selectOption(option),
    })),
  };
}
