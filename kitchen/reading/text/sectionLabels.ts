import { foldText } from "../../text/foldText"

export type SectionKind = "ingredients" | "steps" | "notes"

const MAX_LABEL_LENGTH = 70

// Folded (see foldText) regular expression alternatives, English first.
const LABELS: Record<SectionKind, string[]> = {
  ingredients: [
    "ingredients?(?: list| needed| used| required)?|ingr|shopping list",
    "(?:what |things |all )?you(?:'ll| will)? need",
    "zutaten(?:liste)?|ingredientes|ingredienti|ingredienten|ingredienser|ingrediente|ingredience",
    "benodigdheden|skladniki|ainekset|hozzavalok|suroviny",
  ],
  steps: [
    "(?:cooking |baking |preparation |step[ -]by[ -]step )?(?:directions?|instructions?|method|steps)",
    "preparation|procedure|process|step[ -]by[ -]step|what (?:to|you) do|(?:how )?to (?:make|prepare|cook)(?: it| them)?",
    "zubereitung|anleitung|etapes|preparacion|elaboracion|instrucciones|pasos|preparazione|procedimento|istruzioni",
    "bereiding(?:swijze)?|werkwijze|modo de (?:preparo|preparacao|preparacion|fazer)|preparacao",
    "fremgangsmade|fremgangsmate|gor sa har|instruktioner|przygotowanie|sposob przygotowania|postup|elkeszites|ohje",
  ],
  notes: [
    "(?:cook'?s'? |chef'?s'? |baker'?s'? |top |pro )?(?:notes?|tips?|hints?)(?: (?:and|&) (?:notes|tips|tricks|variations))?",
    "variations?|substitutions?|storage|serving suggestions?|nutrition(?:al)?(?: facts| info| information)?",
    "tipps?|hinweise?|notizen|anmerkungen|astuces?|conseils?|remarques?|notas?|consejos?|consigli|dicas?|opmerkingen|uwagi",
  ],
}

const LABEL_PATTERNS = (Object.keys(LABELS) as SectionKind[]).map((kind) => ({
  kind,
  pattern: new RegExp(`^(?:the |recipe )?(?:${LABELS[kind].join("|")})$`),
}))

/** Returns the kind of section that `line` labels ("Ingredients:", "METHOD"), if it is a label. */
export function getSectionKind(line: string): SectionKind | undefined {
  if (line.length > MAX_LABEL_LENGTH) return undefined
  const words =
    foldText(line)
      .replace(/\(.*\)/, "")
      .match(/[\p{L}\d][\p{L}\d'-]*|&/gu)
      ?.join(" ") ?? ""
  return LABEL_PATTERNS.find(({ pattern }) => pattern.test(words))?.kind
}
