import { createPlayerResponse } from "@/test/builders/webContent"
import { expect, test } from "vitest"

import { readPlayerResponse } from "./readYouTubeDetails"

test.each([
  [["zh", "en asr", "en-GB", "de"], "en-GB"],
  [["zh", "en asr"], "en asr"],
  [["zh", "de asr", "de"], "de"],
  [["zh", "de"], "zh"],
  [["en ?exp=xpe"], undefined],
  [[], undefined],
])("of the caption tracks %j, %j is chosen", (trackNames, expected) => {
  const captionTracks = trackNames.map((baseUrl) => {
    const [languageCode, kind] = baseUrl.split(" ")
    return { baseUrl, languageCode, kind }
  })
  const result = readPlayerResponse(JSON.stringify(createPlayerResponse({ captionTracks })))
  expect(result).toMatchObject({ details: { captionsUrl: expected } })
})

test("an age-restricted video keeps its description", () => {
  const response = {
    ...createPlayerResponse({ description: "Rum cake" }),
    playabilityStatus: { status: "LOGIN_REQUIRED" },
  }
  expect(readPlayerResponse(JSON.stringify(response))).toMatchObject({
    details: { description: "Rum cake" },
  })
})
