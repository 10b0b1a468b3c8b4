import { Text } from "@/components/Text"
import { useImageUri } from "@/hooks/useImageUri"
import { LARGE_PRINT_POINTS, REGULAR_PRINT_POINTS } from "@/kitchen/pages/documentShell"
import { type ImageBlock, type Page, type PageBlock, isImageBlock } from "@/kitchen/pages/pageModel"
import { defineStyle, useTheme } from "@/theme"
import { Image } from "expo-image"
import { type ReactElement, type ReactNode, useMemo, useState } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"
import { type PreviewStyles, createPreviewStyles } from "./previewStyles"

const PIXELS_PER_POINT = 4 / 3
const MAX_IMAGE_HEIGHTS = { photo: 230, scan: 730 }

function ImagePreview({ block }: { block: ImageBlock }): ReactElement | null {
  const { uri } = useImageUri(block.imageRef, "full")
  const [aspectRatio, setAspectRatio] = useState(1)
  if (!uri) return null
  return (
    <Image
      accessible
      accessibilityLabel={block.description}
      source={{ uri }}
      cachePolicy="none"
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ width: "100%", maxWidth: MAX_IMAGE_HEIGHTS[block.kind] * aspectRatio, aspectRatio }}
    />
  )
}

function BlockPreview(props: {
  block: PageBlock
  styles: PreviewStyles
  isCover: boolean
}): ReactNode {
  const { block, styles, isCover } = props
  if (isImageBlock(block)) return <ImagePreview key={block.imageRef} block={block} />

  const renderLine = (index: number, marker: string, content: ReactNode): ReactElement => (
    <View key={index} style={styles.line}>
      <Text style={styles.marker}>{marker}</Text>
      <Text style={styles.paragraph}>{content}</Text>
    </View>
  )

  switch (block.kind) {
    case "ingredients":
      return block.lines.map((segments, lineIndex) => {
        const content = segments.map(({ text, isAmount }, index) =>
          isAmount ? (
            <Text key={index} style={styles.amount}>
              {text}
            </Text>
          ) : (
            text
          ),
        )
        return renderLine(lineIndex, "•", content)
      })
    case "steps":
      return block.lines.map((line, index) =>
        renderLine(index, `${block.firstNumber + index}.`, line),
      )
    case "contentsEntry":
      return (
        <View style={[styles.line, $contentsEntry]}>
          <Text style={styles.paragraph}>{block.text}</Text>
          <View style={styles.leader} />
          <Text style={[styles.paragraph, $recipeNumber]}>{block.recipeNumber}</Text>
        </View>
      )
    case "title":
      return (
        <Text
          headingLevel={2}
          isCentered={isCover}
          style={isCover ? styles.coverTitle : styles.title}
        >
          {block.text}
        </Text>
      )
    default:
      return (
        <Text
          headingLevel={block.kind === "heading" ? 3 : undefined}
          isCentered={isCover}
          style={styles[block.kind]}
        >
          {block.text}
        </Text>
      )
  }
}

/** A page in native views. It reflows to the screen's width, so that it stays readable on a phone. */
export function PagePreview(props: { page: Page; isLargePrint: boolean }): ReactElement {
  const { page, isLargePrint } = props
  const theme = useTheme()
  const addedPoints = isLargePrint ? LARGE_PRINT_POINTS - REGULAR_PRINT_POINTS : 0
  const points = REGULAR_PRINT_POINTS * theme.textScale + addedPoints
  const styles = useMemo(() => createPreviewStyles(Math.round(points * PIXELS_PER_POINT)), [points])
  const isCover = page.kind === "cover"
  return (
    <View style={[$sheet(theme), isCover && $cover]}>
      {page.blocks.map((block, index) => (
        <BlockPreview key={index} block={block} styles={styles} isCover={isCover} />
      ))}
    </View>
  )
}

const $sheet = defineStyle(({ colors, spacing }) => ({
  gap: spacing.xxs,
  marginTop: spacing.md,
  padding: "6%",
  borderWidth: 1,
  borderColor: colors.outline,
  backgroundColor: "#FFFFFF",
}))

const $cover: ViewStyle = { paddingVertical: "22%" }

const $contentsEntry: ViewStyle = { alignItems: "flex-end" }

const $recipeNumber: TextStyle = { flexShrink: 0 }
