import type { IconName } from "@/components/Icon"

export const TABS = [
  { name: "Recipes", path: "", icon: "book-outline" },
  { name: "Categories", path: "categories", icon: "pricetags-outline" },
  { name: "Pantry", path: "what-can-i-make", icon: "restaurant-outline" },
  { name: "Add", path: "add", icon: "add-circle-outline" },
  { name: "Settings", path: "settings", icon: "settings-outline" },
] as const satisfies { name: string; path: string; icon: IconName }[]

export type TabName = (typeof TABS)[number]["name"]

export type TabParams = Record<Exclude<TabName, "Recipes">, undefined> & {
  /** `filter` is a category id or "favorites". */
  Recipes: { filter?: string } | undefined
}
