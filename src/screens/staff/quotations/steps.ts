export type SourceKind = 'package' | 'quotation';

/** What the editor shows. Going back from any other step returns to the overview. */
export type Step =
  | { name: 'overview' | 'trip' | 'days' | 'inclusions' | 'preview' }
  | { name: 'source'; kind: SourceKind }
  | { name: 'option'; index: number };
