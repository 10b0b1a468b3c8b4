export function PantryScreen(): null {
  return null
}
