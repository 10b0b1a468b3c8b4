import { Screen } from "@/components/Screen"
import { ScreenTitle } from "@/components/ScreenTitle"
import type { RecipePage } from "@/kitchen/recipe/recipe"
import type { ReactElement, ReactNode } from "react"
import { ReviewLayout } from "../scan/review/ReviewLayout"
import { PageButton } from "../scan/viewer/PageButton"

interface EditorLayoutProps {
  title: string
  footer: ReactNode
  pages: RecipePage[]
  children: ReactNode
}

/** A recipe's scanned pages stay in view while the user types from them. */
export function EditorLayout({ title, footer, pages, children }: EditorLayoutProps): ReactElement {
  if (pages.length === 0) {
    return (
      <Screen title={title} leading="none" footer={footer}>
        {children}
      </Screen>
    )
  }
  const pageButtons = pages.map(({ id, imageRef }, index) => (
    <PageButton key={id} imageRef={imageRef} pageNumber={index + 1} />
  ))
  return (
    <Screen leading="none" width="wide" scrolls={false} footer={footer}>
      <ReviewLayout pages={pageButtons} startPosition={0}>
        <ScreenTitle title={title} />
        {children}
      </ReviewLayout>
    </Screen>
  )
}
