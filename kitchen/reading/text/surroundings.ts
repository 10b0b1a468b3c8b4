// Recognises the text that surrounds a recipe in e-mails, web pages and video descriptions.

function combinePatterns(patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join("|"), "iu")
}

const GENERATED_PATTERN = combinePatterns([
  /^(?:sent from (?:my|outlook|mail|yahoo|gmail)|sent with proton|get outlook for)\b[^.,]{0,40}\.?$/,
  /^[ -]{0,20}(?:begin )?(?:forwarded|original) message[ :-]{0,20}$/,
  /^(?:to|cc|bcc|reply-to): .*@/,
  /^(?:date|sent): .{0,40}\d:\d\d.{0,20}$/,
  /^<?(?:media|image|video|sticker) omitted>?$/,
  /^(?:(?:jump to|print|pin|save|rate|share|email)(?: this)?(?: recipe| video| it)?[ |·•-]{0,3}){1,6}$/,
  /^(?:advertisement|anzeige|werbung|publicité|publicidade?|pubblicità|advertentie|annon[sc]e?)$/,
  /^(?:page \d+ of \d+|skip to (?:main )?content|add (?:all )?to (?:shopping )?list)$/,
  /^(?:cook mode|(?:cook mode ?)?(?:prevent your screen from going dark|\(?keep screen awake\)?))$/,
  /^(?:scale ?)?(?:(?:\d|1\/2|½)x ?){2,4}$|^(?:(?:us customary|metric)[ /–-]{0,3}){2}$/,
])

const ASIDE_PATTERN = combinePatterns([
  /^(?:from|subject|author|source|course|cuisine|category|keywords?|difficulty|tags|diet|oven|temperature) ?:/,
  /^(?:tel|phone|mobile|fax|e-?mail|instagram|facebook|twitter|tiktok|pinterest|music) ?:/,
  /^(?:recipe |written |posted |photos? |photography |music )?by \S+(?: \S+){0,3}$/,
  /^(?:(?:recipe )?adapted from|recipe (?:from|courtesy)|from the kitchen of) /,
  /^(?:calories|kcal|energy|carbohydrates?|carbs|protein|(?:total |saturated )?fat|fib(?:er|re)|sodium|cholesterol) ?:? ?\d/,
  /^\d+ ?(?:kcal|calories)\b/,
  /^[\d.,]{1,7} (?:from \d+ )?(?:votes?|reviews?|ratings?|comments?|stars|likes|views)$/,
  /^[[(]?\d{1,2}:\d\d\b|^.{1,50} [[(]?\d{1,2}:\d\d[\])]?(?: ?[ap]m)?$/,
  /^on .{6,160} wrote:$/,
  /^(?:[#@][^\s#@]+ ?)+$/,
  /^p\.? ?(?:p\.? ?)?s\b/,
  /^(?:©|copyright )|all rights reserved/,
  /\b(?:subscribe|affiliate|patreon|sponsored|(?:promo|discount|use) code|follow (?:me|us)|link in (?:my )?bio)\b/,
])

const GREETING_PATTERN = combinePatterns([
  /^(?:hi|hiya|hello|hey|dear(?:est)?|(?:good )?(?:morning|afternoon|evening)|hallo|liebe[r]?|bonjour|salut|hola|ciao)(?:$|[,!.]| \S+(?: \S+)?[,!.]| \S+$)/,
  /^(?:(?:with |lots of |much |all my |all our )?love|thanks|(?:many |with )thanks|thank you|cheers|(?:(?:very )?best |kind(?:est)? |warm(?:est)? )?(?:regards|wishes)|all the best|best|yours \S+|sincerely|warmly|hugs|bye|take care|x+|(?:xo)+)(?:$|[,!.]| (?:from|to|you|again|for|so)\b)/,
  /^(?:see you|(?:speak|talk) soon|let (?:me|us) know|hope |good luck|happy (?:baking|cooking)|give (?:my|our|me) |keep (?:well|in touch|me posted)|call me|ring me)/,
  /^love \S+(?: and \S+)?$| x{1,9}$/,
])

export const LINK_PATTERN = /\b(?:https?:\/\/|www\.)[^\s<>"]*[^\s<>".,;:!?)]/i
const MAX_LINK_CAPTION_LENGTH = 80

/** True for a line that software wrote and that says nothing: "Sent from my phone", "Print". */
export function isGeneratedLine(text: string): boolean {
  return GENERATED_PATTERN.test(text)
}

/** True for a line that is never a title, an ingredient or a step: a credit, link or chapter time. */
export function isAside(text: string): boolean {
  const caption = text.replace(LINK_PATTERN, "")
  return (caption !== text && caption.length <= MAX_LINK_CAPTION_LENGTH) || ASIDE_PATTERN.test(text)
}

/** True for a salutation or a sign-off. */
export function isGreeting(text: string): boolean {
  return GREETING_PATTERN.test(text)
}
