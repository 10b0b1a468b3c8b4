/** Every text colour has a contrast of 7:1 on every surface, and `outline` has 3:1. */
export const lightColors = {
  page: "#FAF6F0",
  card: "#FFFFFF",
  band: "#EFE6D9",
  selected: "#F5E3E0",
  text: "#2D2925",
  textMuted: "#52473C",
  accent: "#7A332F",
  accentPressed: "#5F2522",
  onAccent: "#FFFFFF",
  danger: "#8A1F00",
  dangerSurface: "#FBE6DF",
  warning: "#5F4300",
  warningSurface: "#FBEFC8",
  success: "#285230",
  outline: "#857564",
  hairline: "#E4D8C7",
  backdrop: "rgba(25, 16, 21, 0.55)",
  chips: ["#DCE9DA", "#D8E9E8", "#F3DAD6", "#F0E5C6", "#E6DFF0"],
}

export type Colors = typeof lightColors
export type ColorName = Exclude<keyof Colors, "chips">

export const darkColors: Colors = {
  page: "#191015",
  card: "#261C20",
  band: "#352A2C",
  selected: "#43282A",
  text: "#F4F2F1",
  textMuted: "#D0C5BE",
  accent: "#EBB9B3",
  accentPressed: "#F5D6D2",
  onAccent: "#191015",
  danger: "#FFB59E",
  dangerSurface: "#451D14",
  warning: "#EFCB7A",
  warningSurface: "#3B2F12",
  success: "#A9D4AC",
  outline: "#978A83",
  hairline: "#433739",
  backdrop: "rgba(0, 0, 0, 0.7)",
  chips: ["#2C4030", "#274040", "#55302E", "#483D20", "#3D3350"],
}
