const graphemeSegmenter = new Intl.Segmenter();

/** `Aarav Kumar Sharma` becomes `Aarav S.`; a single name stays whole. */
function formatAuthorName(fullName: string): string {
  const [firstName = '', ...otherNames] = fullName.trim().split(/\s+/);
  // In Indian scripts, the first letter can span several code points.
  const [initial] = graphemeSegmenter.segment(otherNames.at(-1) ?? '');
  return initial ? `${firstName} ${initial.segment.toUpperCase()}.` : firstName;
}

/** The schemas of the public responses drop `authorFullName`. */
export function addAuthorName<Row extends { authorFullName: string }>(
  row: Row,
): Row & { authorName: string } {
  return { ...row, authorName: formatAuthorName(row.authorFullName) };
}
