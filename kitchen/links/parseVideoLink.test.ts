import { expect, test } from "vitest"

import { parseVideoLink } from "./parseVideoLink"

test.each([
  "https://www.youtube.com/watch?v=abc-EF_2345",
  "https://m.youtube.com/watch?list=PL1&v=abc-EF_2345&t=4s",
  "https://youtu.be/abc-EF_2345?t=4",
  "https://youtube.com/shorts/abc-EF_2345",
  "https://www.youtube.com/live/abc-EF_2345",
  "https://www.youtube.com/v/abc-EF_2345",
  "https://www.youtube-nocookie.com/embed/abc-EF_2345",
])("%s is a YouTube video", (url) => {
  expect(parseVideoLink(url)).toEqual({ site: "youtube", url, videoId: "abc-EF_2345" })
})

test.each([
  ["https://vm.tiktok.com/ZM123/", "tiktok"],
  ["https://www.instagram.com/reel/C123/", "instagram"],
  ["https://fb.watch/abc/", "facebook"],
  ["https://player.vimeo.com/video/123", "vimeo"],
  ["https://www.youtube.com/@pat", undefined],
  ["https://www.youtube.com/embed/videoseries?list=PL1", undefined],
  ["https://notyoutube.com/watch?v=abc-EF_2345", undefined],
  ["https://youtube.com.a.example/watch?v=abc-EF_2345", undefined],
])("the video site of %s is %s", (url, expected) => {
  expect(parseVideoLink(url)?.site).toBe(expected)
})
