import { expect, test } from "vitest"

import { readOEmbedReply } from "./readPostDetails"

test.each([
  [
    "Soup  2 leeks 1 onion 1 l stock  Boil for 20 minutes",
    "Soup\n2 leeks\n1 onion\n1 l stock\nBoil for 20 minutes",
  ],
  ["Soup  - leeks - 1 onion", "Soup\n- leeks\n- 1 onion"],
])("the flattened post %j regains its lines", (title, description) => {
  expect(readOEmbedReply(JSON.stringify({ title }))).toMatchObject({ details: { description } })
})
