import { expect, test } from "vitest"

import { canFollowLink } from "./canFollowLink"

const PUBLIC_URL = "https://a.example/pie"

test.each(
  `localhost localhost. app.localhost router printer.local 127.0.0.1 127.1 2130706433 0x7f.0.0.1
  １２７。0。0。1 0.0.0.0 10.1.2.3 100.64.0.1 169.254.1.1 172.31.0.1 192.168.1.1 [::1] [fe80::1] [fd00::1]
  [::ffff:10.0.0.1] a.example@10.0.0.1`.split(/\s+/),
)("a public page cannot lead to %s", (host) => {
  expect(canFollowLink(`http://${host}/`, PUBLIC_URL)).toBe(false)
})

test.each([
  ["https://b.example/pie.jpg", PUBLIC_URL, true],
  ["http://172.32.0.1/", PUBLIC_URL, true],
  ["http://[2001:db8::1]/", PUBLIC_URL, true],
  ["http://192.168.1.5:81/pie.jpg", "http://192.168.1.5/pie", true],
  ["http://192.168.1.1/", "http://192.168.1.5/pie", false],
  ["file:///pie.jpg", PUBLIC_URL, false],
])("canFollowLink(%s, %s) is %s", (url, referrerUrl, expected) => {
  expect(canFollowLink(url, referrerUrl)).toBe(expected)
})
