export const scan = {
  pages: {
    heading_one: "Original page",
    heading_other: "Original pages",
    name: "Page {{pageNumber}}",
    enlarge: "Enlarge page {{pageNumber}}",
    picture: "Picture of the page",
    missing: "This picture has not reached this device yet.",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
  },
  doubtful: {
    strip: "This line on the original page",
    useFraction: "Change to {{sign}}",
  },
} as const
