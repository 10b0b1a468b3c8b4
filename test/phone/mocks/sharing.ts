jest.mock("expo-print", () => ({
  printAsync: jest.fn(async () => undefined),
  // The "PDF" holds the HTML that it was rendered from, so that a test can read it.
  printToFileAsync: jest.fn(async ({ html }) => {
    const { File, Paths } = jest.requireActual("expo-file-system")
    const file = new File(Paths.cache, "rendered.pdf")
    file.write(html)
    return { uri: file.uri, numberOfPages: 1 }
  }),
}))
