/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ŧ: 't',
  ς: 'σ',
};
/** How German and Nordic letters are typed on a keyboard that lacks them. */
const DIGRAPHS: Record<string, string> = { ä: 'ae', å: 'aa', ð: 'th', ö: 'oe', ø: 'oe', ü: 'ue' };

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const NON_ASCII_LETTER_PATTERN = /[\u00df-\u03c2]/g;
/** The accents of Latin, Greek and Cyrillic, and the vowel marks of Hebrew and Arabic. */
const MARK_PATTERN = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
const APOSTROPHE_PATTERN = /['‘’]/g;
/** Whitespace, punctuation and currency signs. Every other non-ASCII character is a letter. */
const SEPARATOR_PATTERN = /[^a-z0-9\u00c0-\u1fff\u3040-\uffff]+/g;
/** Thai, Japanese and Chinese put no spaces between words. */
const UNSPACED_SCRIPT_PATTERN = /^[\u0e00-\u0eff\u3040-\u9fff]/;

function replaceLetters(text: string, replacements: Record<string, string>): string {
  return text.replace(NON_ASCII_LETTER_PATTERN, (letter) => replacements[letter] ?? letter);
}

/** `text` in lowercase without accents, and again with digraphs if that differs. */
function listSpellings(text: string): string[] {
  // On Hermes, `normalize` is a slow call into the operating system.
  if (!NON_ASCII_PATTERN.test(text)) return [text.toLowerCase()];

  const lowercaseText = text.normalize('NFKC').toLowerCase();
  return [...new Set([lowercaseText, replaceLetters(lowercaseText, DIGRAPHS)])].map((spelling) =>
    replaceLetters(spelling.normalize('NFD').replace(MARK_PATTERN, ''), BASE_LETTERS),
  );
}

/** Every spelling of every word, each after a space. "l’écu" gives "l", "ecu" and "lecu". */
export function buildSearchText(fields: readonly (string | null | undefined)[]): string {
  const text = listSpellings(fields.join(' ')).join(' ');
  const variants = new Set([text, text.replace(APOSTROPHE_PATTERN, '')]);
  return ` ${[...variants].join(' ')}`.replace(SEPARATOR_PATTERN, ' ');
}

export interface SearchTerm {
  /** In lowercase without accents. */
  word: string;
  /** Whether a word of `searchText` starts with this term. */
  isInText: (searchText: string) => boolean;
}

export function parseSearchTerms(query: string): SearchTerm[] {
  const [words = [], digraphWords = words] = listSpellings(query).map((spelling) =>
    spelling.replace(APOSTROPHE_PATTERN, '').split(SEPARATOR_PATTERN).filter(Boolean),
  );
  return words.map((word, index) => {
    const wordStart = UNSPACED_SCRIPT_PATTERN.test(word) ? '' : ' ';
    const prefix = wordStart + word;
    const digraphPrefix = wordStart + (digraphWords[index] ?? word);
    return {
      word,
      isInText: (searchText) =>
        searchText.includes(prefix) ||
        (digraphPrefix !== prefix && searchText.includes(digraphPrefix)),
    };
  });
}
