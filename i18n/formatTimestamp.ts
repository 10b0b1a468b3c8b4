import { format } from "date-fns/format"

/** An ISO 8601 timestamp as "8 January 2027 at 4:05 pm", in the device's time zone. */
export function formatTimestamp(timestamp: string): string {
  return format(timestamp, "d MMMM yyyy 'at' h:mm aaa")
}
