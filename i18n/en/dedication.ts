/** The birthday note in the sidebar and in Settings. The giver changes it here. */
export const dedication = {
  note: "Happy birthday! For every meal you have cooked for us, here is a place to keep them all. With love.",
} as const
