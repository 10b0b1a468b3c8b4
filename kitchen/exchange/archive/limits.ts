const MEGABYTE = 1_000_000

/** The size of a file that is opened, in bytes. */
export const MAX_FILE_SIZE = 2_000 * MEGABYTE
/** The uncompressed size of all entries of an archive, in bytes. */
export const MAX_UNPACKED_SIZE = 4_000 * MEGABYTE
/** The size of a file or entry that is held in memory whole, in bytes. */
export const MAX_DOCUMENT_SIZE = 150 * MEGABYTE
export const MAX_ENTRY_COUNT = 100_000
/** The number of archives that may enclose a file. */
export const MAX_ARCHIVE_DEPTH = 3
/** The length of a document that is not JSON, in characters. Such documents embed no images. */
export const MAX_MARKUP_LENGTH = 50 * MEGABYTE
/** The number of recipes in one import. */
export const MAX_RECIPE_COUNT = 20_000
