import {
  FILTER_NAMES_BY_KIND,
  removeParts,
} from '../../../server/src/shared/searchParts';
import type {
  ListPackagesApiArg,
  SearchPart,
} from '../../services/api/generatedApi';

/** The change to the arguments that takes `parts` out of the phrase and the filters. */
export function buildRemoval(
  phrase: string,
  parts: SearchPart[],
): ListPackagesApiArg {
  const clearedNames = parts.flatMap(({ kind, spans }) =>
    kind === 'word' || spans.length > 0 ? [] : FILTER_NAMES_BY_KIND[kind],
  );
  const changesPhrase = parts.some(({ spans }) => spans.length > 0);
  return {
    ...Object.fromEntries(clearedNames.map((name) => [name, undefined])),
    ...(changesPhrase && { search: removeParts(phrase, parts) }),
  };
}

export function selectParts(
  parts: SearchPart[],
  kinds: SearchPart['kind'][],
): SearchPart[] {
  return parts.filter(({ kind }) => kinds.includes(kind));
}
