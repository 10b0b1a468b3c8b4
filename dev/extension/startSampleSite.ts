import { type LoopbackServer, startLoopbackServer } from "@/scripts/support/loopbackServer"
import { resolveFromRoot } from "@/scripts/support/paths"
import { readFile } from "node:fs/promises"
import type { IncomingHttpHeaders } from "node:http"

const INGREDIENTS = ["6 ripe plums", "1 cup flour", "½ cup brown sugar", "4 tbsp cold butter"]
const STEPS = [
  "Halve the plums and lay them in a buttered dish.",
  "Rub the butter into the flour and sugar, then scatter it over the fruit.",
  "Bake for 35 minutes, until golden.",
]

export interface SampleSite extends LoopbackServer {
  /** The same server as `origin`, under a host name that is not private. */
  publicOrigin: string
  requests: { path: string; headers: IncomingHttpHeaders }[]
}

function renderStructuredRecipe(query: URLSearchParams): string {
  const recipe = {
    "@type": "Recipe",
    name: query.get("title") ?? "Plum Crumble",
    image: query.get("image") ?? "/picture.webp",
    recipeYield: "4",
    recipeIngredient: INGREDIENTS,
    recipeInstructions: STEPS,
  }
  const json = JSON.stringify(recipe).replaceAll("<", "\\u003c")
  const comments =
    "<div><b>A reader</b><p>We had this on Sunday, and there was none left.</p></div>"
  return `<script type="application/ld+json">${json}</script><aside>Buy our saucepans</aside>
    ${comments.repeat(Number(query.get("comments")))}`
}

function renderList(lines: string[]): string {
  return `<ul>${lines.map((line) => `<li>${line}</li>`).join("")}</ul>`
}

const PAGE_RENDERERS: Record<string, ((query: URLSearchParams) => string) | undefined> = {
  "/recipe": renderStructuredRecipe,
  "/unstructured": () =>
    `<title>Plum Crumble</title><h1>Plum Crumble</h1>
    <h2>Ingredients</h2>${renderList(INGREDIENTS)}<h2>Method</h2>${renderList(STEPS)}`,
  "/article": () =>
    "<title>A Walk in the Orchard</title><p>The best plums come from the top of the tree.</p>",
}

/** A small recipe site for the browser button's tests and benchmark. */
export async function startSampleSite(): Promise<SampleSite> {
  const picture = await readFile(resolveFromRoot("assets/drawings/pie.webp"))
  const requests: SampleSite["requests"] = []
  const server = await startLoopbackServer((request, response) => {
    const { pathname, searchParams } = new URL(`http://127.0.0.1${request.url}`)
    requests.push({ path: pathname, headers: request.headers })
    const html = PAGE_RENDERERS[pathname]?.(searchParams)
    if (html) {
      response.setHeader("Set-Cookie", "session=signed-in")
      response.writeHead(200, { "Content-Type": "text/html; charset=utf-8" }).end(html)
    } else if (pathname === "/redirect") {
      response.writeHead(302, { Location: searchParams.get("to") ?? "/" }).end()
    } else if (pathname === "/picture.webp") {
      response.writeHead(200, { "Content-Type": "image/webp" }).end(picture)
    } else {
      response.writeHead(404).end()
    }
  })
  return { ...server, publicOrigin: server.origin.replace("127.0.0.1", "recipes.test"), requests }
}
