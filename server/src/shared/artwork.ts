/** Most trips start here, so a package's artwork is of its first other destination. */
export const GATEWAY_DESTINATION_ID = 'srinagar';

/** The destinations of a new operator. Each has its own artwork. */
export const ILLUSTRATED_DESTINATION_IDS = [
  GATEWAY_DESTINATION_ID,
  'dal-lake',
  'gulmarg',
  'pahalgam',
  'sonmarg',
  'doodhpathri',
  'gurez-valley',
  'amarnath-cave',
];
