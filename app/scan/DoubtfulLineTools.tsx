import { Column, Row } from "@/components/Flex"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { t } from "@/i18n"
import type { PageRegion } from "@/kitchen/recipe/draft"
import type { RecipePage } from "@/kitchen/recipe/recipe"
import { FRACTION_SIGNS, type FractionSign, applyFraction } from "@/kitchen/scan/applyFraction"
import { defineStyle, useTheme } from "@/theme"
import { type ReactElement, useRef } from "react"
import { PageStrip } from "./viewer/PageStrip"

// Two groups, so that the buttons wrap into even rows.
const SIGN_GROUPS = [FRACTION_SIGNS.slice(0, 3), FRACTION_SIGNS.slice(3)]

interface DoubtfulLineToolsProps {
  text: string
  region?: PageRegion
  pages: Pick<RecipePage, "imageRef">[]
  onChangeText: (text: string) => void
}

/** The line's own strip of the photo, and buttons that correct its fraction. */
export function DoubtfulLineTools(props: DoubtfulLineToolsProps): ReactElement {
  const { text, region, pages, onChangeText } = props
  const theme = useTheme()
  const page = region && pages.at(region.pageIndex)
  const lastChange = useRef<{ before: string; after: string }>(undefined)

  // A second tap starts from the same text as the first, so that it replaces a mistaken sign.
  function chooseSign(sign: FractionSign): void {
    const before = lastChange.current?.after === text ? lastChange.current.before : text
    lastChange.current = { before, after: applyFraction(before, sign) }
    onChangeText(lastChange.current.after)
  }

  return (
    <Column gap="xs">
      {page && <PageStrip imageRef={page.imageRef} region={region} />}
      <Row wraps gap="xxs">
        {SIGN_GROUPS.map((signs) => (
          <Row key={signs[0]} gap="xxs" style={$signGroup(theme)}>
            {signs.map((sign) => (
              <Touchable
                key={sign}
                aria-label={t("scan.doubtful.useFraction", { sign })}
                onPress={() => chooseSign(sign)}
                style={$signButton(theme)}
              >
                <Text variant="cook">{sign}</Text>
              </Touchable>
            ))}
          </Row>
        ))}
      </Row>
    </Column>
  )
}

const $signGroup = defineStyle(() => ({ flexGrow: 1 }))

const $signButton = defineStyle(({ colors, radii, controlHeight }) => ({
  flexGrow: 1,
  alignItems: "center",
  justifyContent: "center",
  minWidth: controlHeight,
  minHeight: controlHeight,
  borderRadius: radii.control,
  borderWidth: 1,
  borderColor: colors.outline,
  backgroundColor: colors.card,
}))
