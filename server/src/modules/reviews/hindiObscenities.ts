// The English matcher collapses repeated letters, which in romanised Hindi distinguish
// words: "chuttiya" is holidays. These patterns state each accepted spelling instead.
// They omit spellings that are also ordinary, such as "chod" (leave), "chut" (discount),
// "gand" (dirt) and "kutiya" (hut), except inside a phrase.
const MOTHER = 'm+a+d[ae]*r';
const SISTER = 'b(?:h?e+h?|ah|hai)[ae]?n';

const ROMANISED_PATTERNS = [
  `(?:${MOTHER}|${SISTER})[ -]?cho+d+(?:o+n?|s)?`,
  '(?:beti|bak)cho+d+',
  `${MOTHER}[ -]?ja+t`,
  `(?:ma+n?|${SISTER}) ?k[aie] ?(?:ch(?:u+|oo+)t|l(?:o|au|aw|av)d[ae])`,
  'teri (?:ma+n?|behe?n) ki(?= *(?:[^a-z ]|$))',
  'ch(?:u+|oo+)ti+y?(?:a+|e+|o+)(?:s|pa+|panti)?',
  'chut ?ma+ri ?ke',
  'chud(?:ai|wa\\w*|akkad)',
  'bho+sa?[dr](?:a+|e|i+(?: ?(?:k[aie]?|[wv]a+l[aie]))?)',
  'g(?:a+ndu+|a+ndoo+|aa+nd)',
  'gand ?(?:mara+o?|marwa\\w*)',
  'lund',
  'l(?:au|aw|av)d[aeu]',
  'lodu+',
  'jha+n?tu',
  'jhaant',
  'ra+ndi+(?:baa?z|khana)?',
  'hara+m(?:i+| ?khor| ?[zj]a+d[aie])',
  'kamee?n[ae]y?|kamin(?:a|ey?)',
  'bha[dr][wv][ae]',
  '(?:kutte|suar|suwar) k[ai] aulaa?d',
  'bsdk|mkc|tmkc|bkl',
];

const DEVANAGARI_PATTERNS = [
  '(?:मादर|मदर|बहन|बहेन|बेहन|भेन|बेन|भैन) ?चोदो?ं?',
  '(?:बेटी|बक)चोद',
  'च[ूु]ति(?:या|ये|ए|यों?|यापा)',
  'चूत|चुदाई|चोदू',
  'भों?स(?:ड़?[ाे]|ड़?ी(?:के|का|वाल[ाे])?)',
  'गा(?:ं|ँ|ण्|न्)ड़?[ूु]?',
  'ल(?:ं|ण्|न्)ड',
  '(?:लौ|लव)ड़?[ाे]|लोड़?ू',
  'र(?:ं|ण्|न्)डी',
  'हराम(?:ी|ख़?ोर|ज़?ाद[ाीे])',
  'कमीन[ाीे]',
  'भड़?व[ाे]',
  'कुतिया',
];

const URDU_PATTERNS = [
  '(?:مادر|بہن|بھین) ?چود',
  'چوتی[اے]',
  'بھوسڑ[یاے]',
  'گانڈو?',
  'لوڑ[اے]',
  'رنڈی',
  'حرام(?:ی| ?خور| ?زاد[ہاےی])',
  'کمین[ہاے]',
  'بھڑو[اے]',
];

const ANY_PATTERN = [
  ...ROMANISED_PATTERNS,
  ...DEVANAGARI_PATTERNS,
  ...URDU_PATTERNS,
].join('|');

/** Matches a whole obscene word or phrase in NFC text. */
export const HINDI_OBSCENITY_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\p{M}])(?:${ANY_PATTERN})(?![\p{L}\p{M}])`,
  'giu',
);
