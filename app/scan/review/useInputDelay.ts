import { useEffect, useState } from "react"

const INPUT_DELAY_MS = 600

/** True just after mounting, when a tap is the second half of a double tap on the previous view. */
export function useInputDelay(): boolean {
  const [isDelayed, setIsDelayed] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setIsDelayed(false), INPUT_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])
  return isDelayed
}
