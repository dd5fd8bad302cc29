export const CATEGORY_APPEARANCES = {
  found: { tone: 'success', icon: 'checkmark-circle-outline' },
  moved_in: { tone: 'primary', icon: 'enter-outline' },
  new: { tone: 'primary', icon: 'add-circle-outline' },
  not_seen: { tone: 'attention', icon: 'help-circle-outline' },
} as const;
