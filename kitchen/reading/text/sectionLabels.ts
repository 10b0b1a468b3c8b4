import { listWords } from "./vocabulary"

export type SectionKind = "ingredients" | "steps" | "notes"

export interface SectionLabel {
  kind: SectionKind
  /** The rest of the label: "for the sauce", "serves 4". Empty for a plain label. */
  qualifier: string
  /** True for "How to make scones", which above the ingredients is a title. */
  namesDish?: boolean
}

const MAX_LABEL_LENGTH = 70

// Regular expression alternatives, matched against the output of listWords. English comes first.
const LABELS: Record<SectionKind, string[]> = {
  ingredients: [
    "(?:list of )?ingredients?(?: list| needed| used| required| checklist)?|ingr|shopping list",
    "(?:here's )?(?:what |things |all )?you(?:'ll| will)? need",
    "zutaten(?:liste)?|ingredientes|ingredienti|ingredienten|ingredienser|ingrediente|ingredience",
    "benodigdheden|skladniki|ainekset|hozzavalok|suroviny|malzemeler|材料|用料",
  ],
  steps: [
    "(?:cooking |baking |preparation |step[ -]by[ -]step )?(?:directions?|instructions?|method|steps)",
    "preparation|procedure|step[ -]by[ -]step|(?:here's )?what (?:to|you) do",
    "how to(?: (?:make|prepare|cook|do)(?: it| them)?)?|to (?:make|prepare)(?: it| them)?",
    "zubereitung|anleitung|etapes|preparacion|elaboracion|instrucciones|pasos|preparacao",
    "preparazione|procedimento|istruzioni|modo de (?:preparo|preparacao|preparacion|fazer)",
    "(?:voor)?bereid(?:en|ing)|bereidingswijze|werkwijze|vorbereitung|(?:und )?so geht'?s",
    "fremgangsma[dt]e|gor sa har|(?:slik|sadan|sa har) gj?or du(?: det)?|instruktioner|ohje",
    "przygotowanie|sposob przygotowania|postup|elkeszites|yapilisi|做法|作り方",
  ],
  notes: [
    "(?:cook'?s |chef'?s |baker'?s |top |pro |my )?(?:notes?|tips?|hints?)(?: (?:and )?(?:notes|tips|tricks|variations))?",
    "variations?|substitutions?|storage|(?:special )?equipment|nb",
    "nutrition(?:al)?(?: facts| info| information)?(?: per serving)?",
    "(?:my )?(?:gear|links|socials)|chapters|timestamps|comments|reviews|(?:related|more) recipes",
    "you (?:may|might) also like|(?:shop|buy|order) (?:the |this )?(?:ingredients|recipe)",
    "tipps?|hinweise?|notizen|anmerkungen|astuces?|conseils?|remarques?|notas?|consejos?",
    "consigli|dicas?|opmerkingen|uwagi",
    "conservation|conservazione|aufbewahrung",
    "(?:kitchen |special )?(?:tools|utensils)|(?:besonderes )?zubehor|utensili(?:en|os)|ustensiles",
    "nahrwerte?|voedingswaarden?|nae?rings(?:innhold|indhold|varden?)|valeurs nutritionnelles",
    "valori nutrizionali|informac(?:ion|ao) nutricional",
  ],
}

const LABEL_PATTERNS = (Object.keys(LABELS) as SectionKind[]).map((kind) => ({
  kind,
  pattern: new RegExp(`^(?:the |recipe )?(?:${LABELS[kind].join("|")})$`),
}))
const QUALIFIER_START_PATTERN = / ?\(| [–—-] | (?=(?:for|für|pour|para|per|voor|för|til) )/i
const DISH_LABEL_PATTERN = /^how to (?:make|cook|bake|prepare) [^.:]+:?$/i

function matchLabel(text: string): SectionKind | undefined {
  if (/\p{N}/u.test(text)) return undefined
  const words = listWords(text).join(" ")
  return LABEL_PATTERNS.find(({ pattern }) => pattern.test(words))?.kind
}

/** Parses a line that labels a section: "METHOD", "Notes:", "Ingredients (serves 4)". */
export function parseSectionLabel(line: string): SectionLabel | undefined {
  if (line.length > MAX_LABEL_LENGTH) return undefined
  if (DISH_LABEL_PATTERN.test(line)) return { kind: "steps", qualifier: "", namesDish: true }
  const qualifierIndex = line.search(QUALIFIER_START_PATTERN)
  const kind = matchLabel(qualifierIndex < 0 ? line : line.slice(0, qualifierIndex))
  if (!kind) return undefined
  if (qualifierIndex < 0) return { kind, qualifier: "" }
  if (/[.!]$|: ./.test(line)) return undefined
  return { kind, qualifier: line.slice(qualifierIndex).replace(/^[ –—(-]+|[()]|:$/g, "") }
}

/** Returns the kind of section that `line` labels, if it is a label. */
export function getSectionKind(line: string): SectionKind | undefined {
  return parseSectionLabel(line)?.kind
}
