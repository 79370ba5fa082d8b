const NUMBER_WORDS = [
  'one',
  'two',
  'three',
  'four',
  'five',
  'six',
  'seven',
  'eight',
  'nine',
  'ten',
];

const REGNAL_NUMERALS = Object.entries({
  i: 'first',
  ii: 'second',
  iii: 'third',
  iv: 'fourth',
  v: 'fifth',
  vi: 'sixth',
  vii: 'seventh',
  viii: 'eighth',
});
const REGNAL_NAMES = 'charles|edward|elizabeth|george|henry|james|richard|william';

/** Applied in order. */
const REWRITE_RULES: [pattern: RegExp, replacement: string][] = [
  [/['’]/g, ''],
  [/[‐-―−]/g, '-'],
  [/&/g, 'and'],
  [/æ|\be(?=thelred)/g, 'ae'],
  [/(pal|medi)ae/g, '$1e'],
  // Without a unit, "1,200" could be a year or an age, so it keeps its separator and is not read.
  [/(\d)[,.](\d{3})(?=.*(?:y(?:ea)?r|b\.?c))/g, '$1$2'],
  [/(?<![a-z])b\.?c(?:\.?e)?(?![a-z])\.?/g, ' bc '],
  [/(?<![a-z])(?:a\.?d|c\.?e)(?![a-z])\.?/g, ' ad '],
  // A US mint mark, as in "1944-D". "1920s" stays a decade.
  [/\b((?:1[89]|20)\d\d)(?:[ -]?(?:cc|[dopw])|[ -]s|(?<!0)s)\b/g, ' ad $1 '],
  ...NUMBER_WORDS.map((word, index): [RegExp, string] => [
    new RegExp(`\\b${word}\\b`, 'g'),
    String(index + 1),
  ]),
  [/(?<=\d) hundred\b/g, '00'],
  [/(?<=\d) thousand\b/g, '000'],
  [/~|\b(?:about|around|roughly|approx(?:imately)?|prob(?:ably)?|poss(?:ibly)?|maybe)\b\.?/g, ' '],
  [/\b(?:the|period|era|king|queen|emperor|empress|reign of|dated|or later)\b/g, ' '],
  [/\bof (?:england|scotland|scots|mercia|wessex)\b/g, ' '],
  ...REGNAL_NUMERALS.map(([numeral, ordinal], index): [RegExp, string] => [
    new RegExp(`\\b(${REGNAL_NAMES}) +(?:${index + 1}(?:st|nd|rd|th)?|${ordinal})\\b`, 'g'),
    `$1 ${numeral}`,
  ]),
  [/\bbetween (.+) and /g, '$1 - '],
  [/\b(early|mid)(?:[ /-]|to|or)+(?:mid|late)\b/g, '$1'],
  [/\b(early|mid|late|post|anglo|romano|iron|bronze|stone)-/g, '$1 '],
  [/\bc(1?\d|2[01])(?:st|nd|rd|th)?\b/g, '$1th'],
  [/\b(\d\d?)(?:st|nd|rd|th)(?:[ -]?(?:centuries|century|cent|c)\b\.?)?/g, '$1th'],
  [/(?<=[a-z]|\d{4}) ?(?:\?|\(\?\))|^\?(?= ?[a-z]| ?\d{4})/g, ' '],
  [/\s+/g, ' '],
];

/** Reduces the spellings of an age to one lowercase form: "Mid-17th C. A.D.?" to "mid 17th ad". */
export function normalizeAgeText(text: string): string {
  return REWRITE_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toLowerCase().replace(/\s+/g, ' ').trim(),
  ).trim();
}
